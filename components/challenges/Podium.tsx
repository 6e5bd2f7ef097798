import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { nameOfRow } from '@/components/challenges/BoardLine';
import { AWARD_LOOKS } from '@/components/challenges/looks';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, radii, sizes, space } from '@/constants/theme';
import { useTheme } from '@/context/appearance';
import { medalFor } from '@/core/challenges/badges';
import { formatRank } from '@/core/challenges/describe';
import { PODIUM_PLACES, type BoardRow } from '@/core/challenges/leaderboard';
import { formatCount } from '@/core/wording';

interface StepProps {
  row: BoardRow | undefined;
  onPress: (row: BoardRow) => void;
}

function Step({ row, onPress }: StepProps): ReactNode {
  const { tones } = useTheme();
  const medal = row && medalFor(row);
  if (!medal) return <View style={styles.step} />;

  const { icon, tone } = AWARD_LOOKS[medal];
  const minHeight = sizes.header + (PODIUM_PLACES - row.rank) * space.md;
  return (
    <Tappable aria-label={nameOfRow(row)} onPress={() => onPress(row)} style={styles.step}>
      <Avatar name={row.name} size={row.rank === 1 ? sizes.header : sizes.badge} />
      <Text variant="label" tone={row.isMe ? 'accent' : undefined} isCentered numberOfLines={2}>
        {row.isMe ? 'You' : row.name}
      </Text>
      <View style={[styles.block, { minHeight, backgroundColor: tones[tone].soft }]}>
        <Row gap="xs">
          <Icon name={icon} tone={tone} size={sizes.smallIcon} />
          <Text variant="strong" tone={tone} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {formatRank(row.rank)}
          </Text>
        </Row>
        <Text variant="small" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {formatCount(row.total)}
        </Text>
      </View>
    </Tappable>
  );
}

export function Podium({
  rows: [first, second, third],
  onPress,
}: { rows: BoardRow[] } & Pick<StepProps, 'onPress'>): ReactNode {
  return (
    <Row style={styles.podium}>
      <Step row={second} onPress={onPress} />
      <Step row={first} onPress={onPress} />
      <Step row={third} onPress={onPress} />
    </Row>
  );
}

const styles = StyleSheet.create({
  podium: { alignItems: 'flex-end', padding: space.sm },
  step: { flex: 1, alignItems: 'center', gap: space.xs },
  block: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
