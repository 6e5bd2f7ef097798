import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '@/context/appearance';

/** A drop for a sail, on a level hull. */
export function Logo({ size }: { size: number }): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={tones.green.strong} />
      <Path d="M50 17c8 10 14 17 14 25a14 14 0 0 1-28 0c0-8 6-15 14-25z" fill={colors.onStrong} />
      <Path d="M20 61h60c-3 12-14 20-30 20s-27-8-30-20z" fill={colors.onStrong} />
    </Svg>
  );
}
