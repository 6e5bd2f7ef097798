import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDeleteChallenge, useSaveChallenge } from '@/api/challenges';
import { useMe } from '@/api/me';
import {
  challengeFormSchema,
  challengeFormValues,
  type TypedChallenge,
} from '@/components/challenges/challengeForm';
import { useLeaveUnasked } from '@/components/forms/DiscardGuard';
import { ChoiceField, PickerField, SwitchField, TextField } from '@/components/forms/fields';
import { FormScreen } from '@/components/forms/FormScreen';
import { goBack } from '@/components/navigation/goBack';
import { Card } from '@/components/ui/Card';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { useLocalDay } from '@/context/clock';
import { useShowToast } from '@/context/toasts';
import type { Challenge, ChallengeRules } from '@/core/challenges/challenge';
import { KIND_LABELS } from '@/core/challenges/describe';
import { hasEnded } from '@/core/challenges/schedule';
import { formatDay, plural } from '@/core/wording';

function DeleteChallenge({ challenge }: { challenge: Challenge }): ReactNode {
  const deletion = useDeleteChallenge(challenge.id);
  const leave = useLeaveUnasked();
  if (challenge.phase !== 'upcoming' && challenge.participants > 0) return null;
  return (
    <DeleteButton
      label="Delete challenge"
      title="Delete this challenge?"
      text={`It has ${plural(challenge.participants, 'member')}. This cannot be undone.`}
      confirmLabel="Delete"
      write={deletion}
      onDone={leave}
    />
  );
}

function FixedRules({ challenge: { kind, start, phase } }: { challenge: Challenge }): ReactNode {
  if (phase === 'upcoming') return null;
  const text = hasEnded(phase)
    ? 'This challenge has ended, so its rules are fixed.'
    : `This ${kind} challenge began on ${formatDay(start)}, so its kind and first day are fixed.`;
  return <Notice tone="neutral" icon="lock-closed-outline" text={text} />;
}

export function ChallengeEditor({ challenge }: { challenge?: Challenge }): ReactNode {
  const today = useLocalDay(useMe().timezone);
  const save = useSaveChallenge(challenge?.id);
  const showToast = useShowToast();
  const form = useForm<TypedChallenge, unknown, ChallengeRules>({
    resolver: zodResolver(challengeFormSchema),
    defaultValues: challengeFormValues(challenge, today),
  });
  const [kind, isLocal] = useWatch({ control: form.control, name: ['kind', 'isLocal'] });
  const phase = challenge?.phase ?? 'upcoming';

  return (
    <FormScreen
      title={challenge ? 'Edit challenge' : 'New challenge'}
      accessory={challenge && <DeleteChallenge challenge={challenge} />}
      form={form}
      onSubmit={async (rules) => {
        await save.mutateAsync(rules);
        goBack();
        showToast({ text: 'Challenge saved' });
      }}
    >
      {challenge && <FixedRules challenge={challenge} />}
      <TextField name="title" label="Title" />
      {phase === 'upcoming' && <ChoiceField name="kind" label="Kind" options={KIND_LABELS} />}
      {!hasEnded(phase) && (
        <>
          <Row gap="md" wraps isTopAligned>
            {phase === 'upcoming' && <PickerField name="start" mode="date" label="First day" />}
            <PickerField name="end" mode="date" label="Last day" />
          </Row>
          <TextField
            name="target"
            label="Target"
            hint="For each member, over the whole challenge."
            unit={kind === 'steps' ? 'steps' : 'check-ins'}
            inputMode="numeric"
          />
        </>
      )}
      <TextField name="description" label="Description" placeholder="Optional" multiline />
      <Card isList>
        {kind === 'steps' && !hasEnded(phase) && (
          <SwitchField
            name="deviceOnly"
            label="Synced steps only"
            hint="Turn this off to count steps logged by hand too."
          />
        )}
        <SwitchField name="isLocal" label="Local challenge" hint="For members near one place." />
      </Card>
      {isLocal && (
        <>
          <TextField name="place.name" label="Place" />
          <TextField
            name="place.position"
            label="Coordinates"
            hint="Copy them from a map app, as in 53.48, -2.24."
            autoCorrect={false}
          />
          <TextField name="place.radiusKm" label="Radius" unit="km" inputMode="decimal" />
        </>
      )}
    </FormScreen>
  );
}
