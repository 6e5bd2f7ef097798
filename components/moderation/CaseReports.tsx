import type { ReactNode } from 'react';
import { useJudge } from '@/api/moderation';
import { Quote } from '@/components/community/Quote';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/context/clock';
import type { CaseFile, CaseReport } from '@/core/moderation/case';
import type { Verdict } from '@/core/moderation/decision';
import { isAutomatic, isUrgent, REASON_LABELS } from '@/core/moderation/report';
import { describeAge, formatCount, formatDay } from '@/core/wording';

interface VerdictButtonsProps {
  caseId: string;
  reports: CaseReport[];
  /** The screen's main pair, which decides every open report. */
  isForAll?: boolean;
}

export function VerdictButtons({ caseId, reports, isForAll }: VerdictButtonsProps): ReactNode {
  const judge = useJudge(caseId);
  const button = (verdict: Verdict, label: string) => ({
    label: isForAll ? `${label} all` : label,
    isSmall: !isForAll,
    isBusy: judge.isPending && judge.variables.verdict === verdict,
    isDisabled: judge.isPending,
    onPress: () => judge.mutate({ verdict, reportIds: reports.map(({ id }) => id) }),
  });
  return (
    <>
      <ErrorNotice error={judge.error} />
      <Row>
        <Button {...button('dismiss', 'Dismiss')} variant="soft" tone="neutral" fills />
        <Button {...button('uphold', 'Uphold')} variant={isForAll ? 'filled' : 'soft'} fills />
      </Row>
    </>
  );
}

function describeSeen({ day, seenName, seenAmount }: CaseReport): string | undefined {
  if (seenName !== null) return `The name was “${seenName}”.`;
  if (seenAmount === null) return undefined;
  return day
    ? `${formatDay(day)} had reached ${formatCount(seenAmount)}.`
    : `The total was ${formatCount(seenAmount)}.`;
}

function ReportCard({ caseId, report }: { caseId: string; report: CaseReport }): ReactNode {
  const { reason, note, state, createdAt, reporterName } = report;
  const age = describeAge(createdAt, useNow());
  const source = isAutomatic(reason) ? 'Automatic' : (reporterName ?? 'A former member');
  const seen = describeSeen(report);
  return (
    <Card>
      <Row isTopAligned>
        <Column gap="xxs" fills>
          <Text variant="strong" tone={isUrgent(reason) ? 'danger' : undefined}>
            {REASON_LABELS[reason]}
          </Text>
          <Text variant="small" tone="neutral">{`${source} · ${age}`}</Text>
        </Column>
        {state === 'upheld' && <Tag label="Upheld" tone="warning" />}
        {state === 'dismissed' && <Tag label="Dismissed" />}
      </Row>
      {seen !== undefined && <Text>{seen}</Text>}
      {note !== '' && <Quote text={note} />}
      {state === 'open' && <VerdictButtons caseId={caseId} reports={[report]} />}
    </Card>
  );
}

export function CaseReports({ file: { id, subject, reports } }: { file: CaseFile }): ReactNode {
  if (reports.length === 0) return null;
  const upheld = reports.filter(({ state, reason }) => state === 'upheld' && !isAutomatic(reason));
  return (
    <Section title="Reports">
      <Text variant="small" tone="neutral">
        {subject === 'row'
          ? 'A verdict goes on the member’s record. To change the board, use one of the actions above.'
          : `Three upheld reports from members hide the ${subject} and mute its author for 7 days. Upheld so far: ${upheld.length}.`}
      </Text>
      {reports.map((report) => (
        <ReportCard key={report.id} caseId={id} report={report} />
      ))}
    </Section>
  );
}
