import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { FORM_LINKS, type FormLink } from '@/components/entries/formLinks';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, IconBadge } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, radii, space } from '@/constants/theme';
import { themedStyles } from '@/context/appearance';
import { shortcutsFor } from '@/core/today/shortcuts';

const MORE: FormLink = {
  icon: 'ellipsis-horizontal',
  tone: 'neutral',
  title: 'More',
  href: '/log',
};

export function QuickLogBar(): ReactNode {
  const styles = useStyles();
  const links = [...shortcutsFor(useMe()).map((name) => FORM_LINKS[name]), MORE];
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
        {links.map(({ title, icon, tone, href }) => (
          <Tappable
            key={href}
            aria-label={`Log ${title.toLowerCase()}`}
            onPress={() => router.push(href)}
            style={styles.shortcut}
          >
            <IconBadge name={icon} tone={tone} />
            <Text
              variant="tiny"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
            >
              {title}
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
  shortcut: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: space.xs },
}));
