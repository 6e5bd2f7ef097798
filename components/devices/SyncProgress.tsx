import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDeviceSync, useKindProgress } from '@/api/devices';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radii, space } from '@/constants/theme';
import { themedStyles } from '@/context/appearance';
import { useNow } from '@/context/clock';
import { shareDone } from '@/core/devices/progress';
import { sum } from '@/core/numbers';
import { plural } from '@/core/wording';

/** Shows only during a long sync, such as the first. */
export function SyncProgress(): ReactNode {
  const styles = useStyles();
  const { isPending } = useDeviceSync();
  const kinds = useKindProgress();
  const percent = Math.round(100 * shareDone(kinds, useNow()));
  if (!isPending || kinds.every((kind) => kind.state !== 'behind')) return null;

  const saved = sum(kinds.map((kind) => kind.saved));
  return (
    <Card title="Bringing in your history" accessory={<Text variant="label">{percent}%</Text>}>
      <View
        accessible
        role="progressbar"
        aria-label="Sync"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <Text variant="small" tone="neutral">
        {saved > 0 && `${plural(saved, 'entry', 'entries')} so far. `}You can keep using Evenkeel.
      </Text>
    </Card>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  track: { height: space.sm, borderRadius: radii.pill, backgroundColor: colors.border },
  done: { height: space.sm, borderRadius: radii.pill, backgroundColor: tones.accent.strong },
}));
