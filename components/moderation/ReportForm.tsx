import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useReport, type Reportable } from '@/api/moderation';
import { CrisisSupport } from '@/components/community/CrisisSupport';
import { ChoiceField, TextField } from '@/components/forms/fields';
import { FormScreen } from '@/components/forms/FormScreen';
import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/context/toasts';
import { SUBJECT_NAMES } from '@/core/moderation/describe';
import {
  newReportSchema,
  POST_REASONS,
  REASON_LABELS,
  ROW_REASONS,
} from '@/core/moderation/report';

function SupportAfterReport(): ReactNode {
  return (
    <Screen
      title="Thank you for telling us"
      leave="close"
      footer={<Button label="Done" onPress={goBack} />}
    >
      <Text tone="neutral">
        Your report goes to the front of the queue, and we have shown its author where to find
        support. These lines are there for you too.
      </Text>
      <Card title="Crisis support">
        <CrisisSupport />
      </Card>
    </Screen>
  );
}

export function ReportForm({ target }: { target: Reportable }): ReactNode {
  const report = useReport(target);
  const showToast = useShowToast();
  const form = useForm({ resolver: zodResolver(newReportSchema), defaultValues: { note: '' } });
  const reasons = target.subject === 'row' ? ROW_REASONS : POST_REASONS;

  if (report.isSuccess && report.variables.reason === 'self-harm') return <SupportAfterReport />;
  return (
    <FormScreen
      title={`Report a ${SUBJECT_NAMES[target.subject]}`}
      submitLabel="Send report"
      form={form}
      onSubmit={async (sent) => {
        await report.mutateAsync(sent);
        if (sent.reason === 'self-harm') return;
        goBack();
        showToast({ text: 'Report sent. Thank you.' });
      }}
    >
      <Text tone="neutral">
        A moderator will read your report and tell you the outcome. The member never learns who sent
        it.
      </Text>
      <ChoiceField
        name="reason"
        label="What is wrong?"
        options={Object.fromEntries(reasons.map((reason) => [reason, REASON_LABELS[reason]]))}
      />
      <TextField name="note" label="Note for the moderator" placeholder="Optional" multiline />
    </FormScreen>
  );
}
