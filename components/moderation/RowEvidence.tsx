import { useState, type ReactNode } from 'react';
import { Byline } from '@/components/circles/Byline';
import { startSanction } from '@/components/moderation/SanctionTask';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { REVIEW_ABOVE_STEPS } from '@/core/challenges/challenge';
import { formatAmount } from '@/core/challenges/describe';
import type { CaseFile, ReviewedRow } from '@/core/moderation/case';
import { formatDay } from '@/core/wording';

const DAYS_AT_FIRST = 3;

export function RowEvidence({ file, row }: { file: CaseFile; row: ReviewedRow }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const largestFirst = [...row.days].sort((a, b) => b.amount - a.amount);
  const shown = showsAll ? largestFirst : largestFirst.slice(0, DAYS_AT_FIRST);
  return (
    <>
      <Card>
        <Byline name={file.memberName} detail={`${formatAmount(row.total, row.kind)} in all`}>
          {row.disqualified && <Tag label="Disqualified" tone="danger" />}
        </Byline>
      </Card>
      {shown.length > 0 && (
        <Card title="Days, largest first" isList>
          {shown.map(({ day, amount, device, origin, struck }) => {
            const isSynced = device === amount;
            const source = isSynced ? ['Device', origin].filter(Boolean).join(', ') : 'By hand';
            return (
              <ListRow
                key={day}
                icon={isSynced ? 'watch-outline' : 'create-outline'}
                tone={amount > REVIEW_ABOVE_STEPS ? 'warning' : 'neutral'}
                title={formatAmount(amount, row.kind)}
                detail={`${formatDay(day)} · ${source}`}
                trailing={
                  struck ? (
                    <Tag label="Struck" tone="danger" />
                  ) : (
                    <Button
                      label="Strike"
                      name={`Strike ${formatDay(day)}`}
                      variant="soft"
                      tone="danger"
                      isSmall
                      onPress={() => startSanction({ caseId: file.id, action: 'strike', day })}
                    />
                  )
                }
              />
            );
          })}
          {shown.length < row.days.length && (
            <Button
              label={`Show all ${row.days.length} days`}
              variant="plain"
              isSmall
              onPress={() => setShowsAll(true)}
            />
          )}
        </Card>
      )}
    </>
  );
}
