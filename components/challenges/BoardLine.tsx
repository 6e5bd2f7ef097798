import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radii, space } from '@/constants/theme';
import { themedStyles } from '@/context/appearance';
import { formatRank } from '@/core/challenges/describe';
import type { BoardRow } from '@/core/challenges/leaderboard';
import { formatCount } from '@/core/wording';

export function nameOfRow({ rank, name, total, isMe }: BoardRow): string {
  return `${formatRank(rank)}, ${isMe ? 'you' : name}, ${formatCount(total)}`;
}

export function BoardLine({
  row,
  onPress,
}: {
  row: BoardRow;
  onPress: (row: BoardRow) => void;
}): ReactNode {
  const styles = useStyles();
  const tone = row.isMe ? 'accent' : undefined;
  return (
    <Tappable
      aria-label={nameOfRow(row)}
      onPress={() => onPress(row)}
      style={[styles.line, row.isMe && styles.mine]}
    >
      <Text variant="label" tone={tone ?? 'neutral'} isCentered style={styles.figure}>
        {formatCount(row.rank)}
      </Text>
      <Avatar name={row.name} size={space.xl} />
      <Text variant={row.isMe ? 'strong' : 'body'} tone={tone} numberOfLines={1} fills>
        {row.isMe ? `You · ${row.name}` : row.name}
      </Text>
      <Text variant="strong" tone={tone} style={styles.total}>
        {formatCount(row.total)}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radii.md,
  },
  mine: { backgroundColor: tones.accent.soft },
  figure: { minWidth: space.lg, fontVariant: ['tabular-nums'] },
  total: { fontVariant: ['tabular-nums'] },
}));
