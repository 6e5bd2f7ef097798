import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSanction } from '@/api/moderation';
import { TextTask } from '@/components/community/TextTask';
import { Text } from '@/components/ui/Text';
import { givenReasonSchema, newSanctionSchema, type NewSanction } from '@/core/moderation/decision';
import { ACTION_LABELS } from '@/core/moderation/describe';
import { formatDay } from '@/core/wording';

export type SanctionParams = { caseId: string; action: NewSanction['action']; day?: string };

export const SANCTION_WORDS: Record<NewSanction['action'], { title: string; detail: string }> = {
  remove: {
    title: 'Remove now',
    detail: 'Hides it from members at once. It does not mute the author.',
  },
  strike: { title: 'Strike the day', detail: 'The day will add nothing to the member’s total.' },
  'reset-name': {
    title: 'Reset name',
    detail: 'Gives the member a generated name, on every board and post.',
  },
  disqualify: {
    title: 'Disqualify',
    detail: 'Takes the member off this board, even if they rejoin.',
  },
};

export function startSanction(params: SanctionParams): void {
  router.push({ pathname: '/admin/decisions/new', params });
}

export function SanctionTask({ caseId, action, day }: SanctionParams): ReactNode {
  const sanction = useSanction(caseId);
  const { title, detail } = SANCTION_WORDS[action];
  return (
    <TextTask
      title={day ? `Strike ${formatDay(day)}` : title}
      field={{ label: 'Reason', hint: 'The member sees this. Do not say who reported them.' }}
      schema={givenReasonSchema}
      submitLabel={title}
      doneText={ACTION_LABELS[action]}
      onSubmit={(reason) => sanction.mutateAsync(newSanctionSchema.parse({ action, day, reason }))}
    >
      <Text tone="neutral">{`${detail} You can reverse this later.`}</Text>
    </TextTask>
  );
}
