import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLeaderboard } from '@/api/challenges';
import { BoardLine } from '@/components/challenges/BoardLine';
import { Podium } from '@/components/challenges/Podium';
import { RowSheet } from '@/components/challenges/RowSheet';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/Loaded';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { sizes, space } from '@/constants/theme';
import type { Challenge } from '@/core/challenges/challenge';
import { formatAmount } from '@/core/challenges/describe';
import { PODIUM_PLACES, type BoardRow, type Leaderboard } from '@/core/challenges/leaderboard';

const ROWS_FOR_ONLOOKERS = 3;

interface StandingsProps {
  challenge: Challenge;
  board: Leaderboard;
}

export function Gap({ challenge, board: { me, gap } }: StandingsProps): ReactNode {
  if (!me || (gap === null && me.total === 0)) return null;
  return (
    <Text variant="small" tone="neutral" isCentered style={styles.gap}>
      {gap === null
        ? 'Nobody is ahead of you'
        : `${formatAmount(gap, challenge.kind)} behind the next place`}
    </Text>
  );
}

function Standings({ challenge, board }: StandingsProps): ReactNode {
  const [chosen, setChosen] = useState<BoardRow>();
  const { top, around, me } = board;
  if (top.length === 0) {
    return (
      <EmptyState
        icon="podium-outline"
        title="Nobody is on the board"
        text="Members appear here when they join."
      />
    );
  }

  const podium = top.slice(0, PODIUM_PLACES).filter(({ total }) => total > 0);
  const rest = top.slice(podium.length);
  const lines = me
    ? around.filter((row) => !podium.some(({ id }) => id === row.id))
    : rest.slice(0, ROWS_FOR_ONLOOKERS);
  const skipsRows = lines.length > 0 && lines[0]?.id !== rest[0]?.id;

  return (
    <Card gap="xxs" style={styles.card}>
      {podium.length > 0 && <Podium rows={podium} onPress={setChosen} />}
      {skipsRows && (
        <Column isCentered>
          <Icon name="ellipsis-horizontal" size={sizes.smallIcon} />
        </Column>
      )}
      {lines.map((row) => (
        <BoardLine key={row.id} row={row} onPress={setChosen} />
      ))}
      <Gap challenge={challenge} board={board} />
      {chosen && <RowSheet row={chosen} onClose={() => setChosen(undefined)} />}
    </Card>
  );
}

/** The podium, then my row between its neighbours, wherever I stand. */
export function Board({ challenge }: { challenge: Challenge }): ReactNode {
  const seeAll = {
    label: 'See all',
    onPress: () => router.push(`/challenges/${challenge.id}/board`),
  };
  return (
    <Section
      title="Leaderboard"
      action={challenge.participants > PODIUM_PLACES ? seeAll : undefined}
    >
      <Loaded query={useLeaderboard(challenge.id)}>
        {(board) => <Standings challenge={challenge} board={board} />}
      </Loaded>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  gap: { paddingVertical: space.xs },
});
