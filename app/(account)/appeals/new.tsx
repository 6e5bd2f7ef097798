import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppeal } from '@/api/moderation';
import { TextTask } from '@/components/community/TextTask';
import { Text } from '@/components/ui/Text';
import { appealTextSchema } from '@/core/moderation/decision';

export default function NewAppealRoute(): ReactNode {
  const { decisionId } = useLocalSearchParams<{ decisionId: string }>();
  const appeal = useAppeal(decisionId);
  return (
    <TextTask
      title="Appeal"
      field={{ label: 'Why should the decision change?' }}
      schema={appealTextSchema}
      submitLabel="Send appeal"
      doneText="Appeal sent"
      onSubmit={appeal.mutateAsync}
    >
      <Text tone="neutral">
        You can appeal a decision once. A moderator will look again, and answer you in Updates.
      </Text>
    </TextTask>
  );
}
