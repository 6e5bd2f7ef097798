import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radii, sizes, type AccentName } from '@/constants/theme';
import { useTheme } from '@/context/appearance';
import { sum } from '@/core/numbers';

const TONES: AccentName[] = ['blue', 'orange', 'purple', 'teal', 'green'];

export function Avatar({ name, size = sizes.badge }: { name: string; size?: number }): ReactNode {
  const { tones } = useTheme();
  const tone = TONES[sum([...name].map((letter) => letter.charCodeAt(0))) % TONES.length] ?? 'blue';
  const initials = name
    .split(/\s+/)
    .filter((word) => !/^\d+$/.test(word))
    .slice(-2)
    .map((word) => [...word][0])
    .join('');
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: tones[tone].soft }]}
    >
      <Text variant={size > sizes.badge ? 'heading' : 'label'} tone={tone} allowFontScaling={false}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
