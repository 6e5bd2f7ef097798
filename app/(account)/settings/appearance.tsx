import type { ReactNode } from 'react';
import { AccentSwatches } from '@/components/settings/AccentSwatches';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAppearance } from '@/context/appearance';

const MODES = { system: 'Like my phone', light: 'Light', dark: 'Dark' };

export default function AppearanceRoute(): ReactNode {
  const { appearance, choose } = useAppearance();
  return (
    <Screen title="Appearance">
      <Card title="Mode">
        <Chips
          options={MODES}
          value={appearance.mode}
          onChange={(mode) => choose({ ...appearance, mode })}
        />
      </Card>
      <Card title="Accent colour">
        <AccentSwatches
          value={appearance.accent}
          onChange={(accent) => choose({ ...appearance, accent })}
        />
        <Text variant="small" tone="neutral">
          The colours of glucose ranges stay the same under every accent.
        </Text>
      </Card>
    </Screen>
  );
}
