import { useState, type ReactNode } from 'react';
import { useBoardRows, useChallenge, useLeaderboard } from '@/api/challenges';
import { Gap } from '@/components/challenges/Board';
import { BoardLine } from '@/components/challenges/BoardLine';
import { RowSheet } from '@/components/challenges/RowSheet';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import type { BoardRow } from '@/core/challenges/leaderboard';

export function FullBoard({ challengeId }: { challengeId: string }): ReactNode {
  const challenge = useChallenge(challengeId).data;
  const board = useLeaderboard(challengeId).data;
  const pages = useBoardRows(challengeId);
  const [chosen, setChosen] = useState<BoardRow>();

  // A row whose total falls between two page loads arrives on both.
  const rows = [...new Map(pages.data?.map((row) => [row.id, row])).values()];
  const mine = board?.around.find(({ isMe }) => isMe);
  const footer = challenge && board && mine && (
    <>
      <BoardLine row={mine} onPress={setChosen} />
      <Gap challenge={challenge} board={board} />
    </>
  );

  return (
    <Screen title="Leaderboard" subtitle={challenge?.title} footer={footer} scrolls={false}>
      <PagedList
        pages={pages}
        items={rows}
        keyOf={({ id }) => id}
        renderItem={(row) => <BoardLine row={row} onPress={setChosen} />}
        empty={{
          icon: 'podium-outline',
          title: 'Nobody is on the board',
          text: 'Members appear here when they join.',
        }}
      />
      {chosen && <RowSheet row={chosen} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
}
