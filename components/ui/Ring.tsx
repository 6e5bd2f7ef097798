import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { sizes, type ToneName } from '@/constants/theme';
import { useTheme } from '@/context/appearance';

interface RingProps {
  /** From 0 to 1. More than that shows as full. */
  progress: number;
  tone?: ToneName;
  size?: number;
  children?: ReactNode;
}

export function Ring({
  progress,
  tone = 'accent',
  size = sizes.ring,
  children,
}: RingProps): ReactNode {
  const { tones } = useTheme();
  const strokeWidth = size / 9;
  const centre = size / 2;
  const radius = centre - strokeWidth / 2;
  const length = 2 * Math.PI * radius;
  const circle = { cx: centre, cy: centre, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.drawing} aria-hidden>
        <Circle {...circle} stroke={tones[tone].soft} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={tones[tone].strong}
            strokeLinecap="round"
            strokeDasharray={[length * Math.min(progress, 1), length]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
