import type { ReactNode } from 'react';
import { AppealCard } from '@/components/moderation/AppealCard';
import { CaseActions } from '@/components/moderation/CaseActions';
import { CaseDecisions } from '@/components/moderation/CaseDecisions';
import { CaseReports, VerdictButtons } from '@/components/moderation/CaseReports';
import { CaseThread } from '@/components/moderation/CaseThread';
import { PastRecord } from '@/components/moderation/PastRecord';
import { PostEvidence } from '@/components/moderation/PostEvidence';
import { RowEvidence } from '@/components/moderation/RowEvidence';
import { OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { CaseFile } from '@/core/moderation/case';
import { SUBJECT_NAMES } from '@/core/moderation/describe';

export function CaseScreen({ file }: { file: CaseFile }): ReactNode {
  const open = file.reports.filter(({ state }) => state === 'open');
  return (
    <Screen
      title={`Review a ${SUBJECT_NAMES[file.subject]}`}
      subtitle={file.place}
      footer={open.length > 1 && <VerdictButtons caseId={file.id} reports={open} isForAll />}
    >
      <OfflineNotice text="Decisions need a connection." />
      {file.row ? <RowEvidence file={file} row={file.row} /> : <PostEvidence file={file} />}
      {file.decisions.map((decision) => (
        <AppealCard key={decision.id} decision={decision} />
      ))}
      <CaseActions file={file} />
      <CaseThread file={file} />
      <CaseReports file={file} />
      <PastRecord file={file} />
      <CaseDecisions file={file} />
    </Screen>
  );
}
