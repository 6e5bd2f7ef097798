import type { ReactNode } from 'react';
import { useMarkReviewed, useReportedReplies } from '@/api/aiCoach';
import { Quote } from '@/components/community/Quote';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useNow } from '@/context/clock';
import type { ReportedReply } from '@/core/aiCoach/exchange';
import { describeAge } from '@/core/wording';

function ReportCard({ report, now }: { report: ReportedReply; now: Date }): ReactNode {
  const reviewing = useMarkReviewed(report.id);
  const onError = useErrorToast();
  return (
    <Card title={`Reported ${describeAge(report.reportedAt, now)}`} gap="md">
      <Quote text={report.text} />
      <Button
        label="Mark reviewed"
        variant="soft"
        isSmall
        isBusy={reviewing.isPending}
        onPress={() => reviewing.mutate(undefined, { onError })}
      />
    </Card>
  );
}

export function ReportedReplies(): ReactNode {
  const reports = useReportedReplies();
  const now = useNow();
  return (
    <PagedList
      pages={reports}
      items={reports.data ?? []}
      keyOf={({ id }) => id}
      renderItem={(report) => <ReportCard report={report} now={now} />}
      empty={{
        icon: 'checkmark-done-outline',
        title: 'Nothing to review',
        text: 'A reply that a member reports shows here, without their name or the rest of their chat.',
      }}
    />
  );
}
