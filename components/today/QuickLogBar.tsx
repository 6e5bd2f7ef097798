import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LOOKS, type Look } from '@/components/entries/looks';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, IconBadge } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, radii, sizes, space } from '@/constants/theme';
import { themedStyles } from '@/context/appearance';

const SHORTCUTS: { label: string; look: Look; href: string }[] = [
  { label: 'Glucose', look: LOOKS.glucose, href: '/log/glucose' },
  { label: 'Meal', look: LOOKS.meal, href: '/log/meal' },
  { label: 'Weight', look: LOOKS.weight, href: '/log/vital?kind=weight' },
  { label: 'Steps', look: LOOKS.activity, href: '/log/activity?kind=steps' },
  { label: 'Sleep', look: LOOKS.sleep, href: '/log/sleep' },
];

export function QuickLogBar(): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row gap="xxs" style={styles.prompt}>
        <Tappable
          aria-label="Quick log"
          onPress={() => router.push('/log/quick')}
          style={styles.typing}
        >
          <Icon name="create-outline" />
          <Text tone="neutral" numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE} fills>
            Quick log…
          </Text>
        </Tappable>
        <IconButton
          icon="camera-outline"
          label="Log by photo"
          onPress={() => router.push('/log/quick?mode=photo')}
        />
        <IconButton
          icon="mic-outline"
          label="Log by voice"
          onPress={() => router.push('/log/quick?mode=voice')}
        />
      </Row>
      <Row gap="xxs" style={styles.shortcuts}>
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
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  card: { padding: space.sm },
  prompt: {
    paddingHorizontal: space.xs,
    borderRadius: radii.md,
    backgroundColor: tones.neutral.soft,
  },
  typing: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
  },
  shortcuts: { paddingVertical: space.xs },
  shortcut: { flex: 1, alignItems: 'center', gap: space.xs },
}));
