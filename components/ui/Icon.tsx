import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, type ToneName } from '@/constants/theme';
import { useTheme } from '@/context/appearance';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  tone?: ToneName;
  size?: number;
}

/** Decoration: the control or text beside it carries the name. */
export function Icon({
  name,
  tone = 'neutral',
  size = sizes.icon,
  color,
}: IconProps & { color?: string }): ReactNode {
  const { tones } = useTheme();
  return <Ionicons name={name} size={size} color={color ?? tones[tone].strong} aria-hidden />;
}

export function IconBadge({ name, tone = 'accent', size = sizes.badge }: IconProps): ReactNode {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: tones[tone].soft }]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
