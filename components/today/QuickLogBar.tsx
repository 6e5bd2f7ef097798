import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Look, LOOKS } from '@/components/entries/looks';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, sizes, space } from '@/constants/theme';

const SHORTCUTS: { label: string; look: Look; href: string }[] = [
  { label: 'Glucose', look: LOOKS.glucose, href: '/log/glucose' },
  { label: 'Meal', look: LOOKS.meal, href: '/log/meal' },
  { label: 'Weight', look: LOOKS.weight, href: '/log/vital?kind=weight' },
  { label: 'Steps', look: LOOKS.activity, href: '/log/activity?kind=steps' },
  { label: 'Sleep', look: LOOKS.sleep, href: '/log/sleep' },
];

export function QuickLogBar(): ReactNode {
  return (
    <Card gap="xxs" style={styles.bar}>
      {SHORTCUTS.map(({ label, look, href }) => (
        <Tappable
          key={label}
          aria-label={`Log ${label.toLowerCase()}`}
          onPress={() => router.push(href)}
          style={styles.shortcut}
        >
          <IconBadge name={look.icon} tone={look.tone} size={sizes.target} />
          <Text variant="tiny" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {label}
          </Text>
        </Tappable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: space.sm, paddingVertical: space.sm + space.xs },
  shortcut: { flex: 1, alignItems: 'center', gap: space.xs },
});
