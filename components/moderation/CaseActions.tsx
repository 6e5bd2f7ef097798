import type { ReactNode } from 'react';
import { ACTION_LOOKS } from '@/components/moderation/looks';
import { SANCTION_WORDS, startSanction } from '@/components/moderation/SanctionTask';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { CaseFile } from '@/core/moderation/case';
import type { NewSanction } from '@/core/moderation/decision';

export function CaseActions({ file: { id, post, row } }: { file: CaseFile }): ReactNode {
  const actions: NewSanction['action'][] = [];
  if (post && !post.hidden && !post.isDeleted) actions.push('remove');
  if (row && !row.disqualified) actions.push('disqualify');
  actions.push('reset-name');
  return (
    <Card isList>
      {actions.map((action) => (
        <ListRow
          key={action}
          {...ACTION_LOOKS[action]}
          {...SANCTION_WORDS[action]}
          onPress={() => startSanction({ caseId: id, action })}
        />
      ))}
    </Card>
  );
}
