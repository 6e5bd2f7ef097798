import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useReconsider, type Reconsideration } from '@/api/moderation';
import { TextTask } from '@/components/community/TextTask';
import { Text } from '@/components/ui/Text';
import { givenReasonSchema, optionalReasonSchema } from '@/core/moderation/decision';

export type ReconsiderParams = { id: string; outcome: Reconsideration };

export function startReconsidering(params: ReconsiderParams): void {
  router.push({ pathname: '/admin/decisions/[id]/new', params });
}

export function ReconsiderTask({ id, outcome }: ReconsiderParams): ReactNode {
  const { mutateAsync } = useReconsider(id, outcome);
  if (outcome === 'deny-appeal') {
    return (
      <TextTask
        title="Deny the appeal"
        field={{ label: 'Reason', hint: 'The member sees this.' }}
        schema={givenReasonSchema}
        submitLabel="Deny appeal"
        doneText="Appeal denied"
        onSubmit={mutateAsync}
      >
        <Text tone="neutral">The decision stands, and the member cannot appeal it again.</Text>
      </TextTask>
    );
  }
  return (
    <TextTask
      title="Reverse the decision"
      field={{
        label: 'Reason',
        placeholder: 'Optional',
        hint: 'It goes in the log, and to the member if they appealed.',
      }}
      schema={optionalReasonSchema}
      submitLabel="Reverse decision"
      doneText="Decision reversed"
      onSubmit={mutateAsync}
    >
      <Text tone="neutral">
        Whatever it hid, struck or reset comes back, and any mute that it caused ends. A report
        whose verdict you reverse returns to the queue.
      </Text>
    </TextTask>
  );
}
