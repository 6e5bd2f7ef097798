import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ReportRows } from '@/components/moderation/ReportRows';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { BoardRow } from '@/core/challenges/leaderboard';

export function RowSheet({ row, onClose }: { row: BoardRow; onClose: () => void }): ReactNode {
  function changeName(): void {
    onClose();
    router.push('/community/name/edit');
  }
  return (
    <Sheet title={row.name} onClose={onClose}>
      <Card isList>
        {row.isMe ? (
          <ListRow
            icon="create-outline"
            title="Change my community name"
            detail="Others see only this name and your total."
            onPress={changeName}
          />
        ) : (
          <ReportRows target={{ subject: 'row', id: row.id }} onLeave={onClose} />
        )}
      </Card>
    </Sheet>
  );
}
