import { useEffect, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useMe, useSignOut, useUpdateProfile } from '@/api/me';
import {
  AboutFields,
  HealthFields,
  useProfileForm,
  type TypedProfile,
} from '@/components/accounts/profileForm';
import { ChoiceField, ClockTimesField } from '@/components/forms/fields';
import { PermissionStep } from '@/components/onboarding/PermissionStep';
import { StepScreen } from '@/components/onboarding/StepScreen';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/context/services';
import { MAX_REMINDER_TIMES } from '@/core/accounts/user';
import { UNIT_LABELS } from '@/core/glucose/units';

const QUESTIONS: {
  title: string;
  text: string;
  names: (keyof TypedProfile)[];
  fields: ReactNode;
}[] = [
  {
    title: 'About you',
    text: 'These shape your figures, such as BMI. You can change them later in Profile.',
    names: ['name', 'birthYear', 'sex', 'heightCm', 'weightKg'],
    fields: <AboutFields />,
  },
  {
    title: 'Your health',
    text: 'Choose all that apply, and we will suggest programs to match.',
    names: ['conditions', 'goals'],
    fields: <HealthFields />,
  },
  {
    title: 'Your routine',
    text: 'Pick the unit that your meter shows, and when you would like a reminder to log.',
    names: ['glucoseUnit', 'reminderTimes'],
    fields: (
      <>
        <ChoiceField name="glucoseUnit" label="Glucose unit" options={UNIT_LABELS} />
        <ClockTimesField name="reminderTimes" label="Reminder times" max={MAX_REMINDER_TIMES} />
      </>
    ),
  },
];

/** The questions, then the choice to share, which saves the profile. */
export const PROFILE_STEP_COUNT = QUESTIONS.length + 1;

interface ProfileStepsProps {
  step: number;
  onBack: () => void;
  onDone: () => void;
}

export function ProfileSteps({ step, onBack, onDone }: ProfileStepsProps): ReactNode {
  const { phoneZone } = useServices();
  const form = useProfileForm(useMe());
  const update = useUpdateProfile();
  const signOut = useSignOut();
  const question = QUESTIONS[step];

  // Until its first submit, the form would leave a corrected field's error showing.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, errors }) => {
          if (name && errors && name in errors) void form.trigger(name as keyof TypedProfile);
        },
      }),
    [form],
  );

  function save(sharesLogs: boolean): void {
    void form.handleSubmit((profile) =>
      update.mutate({ ...profile, sharesLogs, timezone: phoneZone() }, { onSuccess: onDone }),
    )();
  }

  if (question) {
    const next = async (): Promise<void> => {
      if (await form.trigger(question.names)) onDone();
    };
    return (
      <FormProvider {...form}>
        <StepScreen
          key={step}
          title={question.title}
          text={question.text}
          onBack={step > 0 ? onBack : signOut.mutate}
          footer={<Button label="Continue" onPress={next} />}
        >
          {question.fields}
        </StepScreen>
      </FormProvider>
    );
  }

  return (
    <PermissionStep
      title="Share with a coach?"
      text="On any plan, a doctor or nutritionist can look over your logs."
      points={[
        {
          icon: 'flag-outline',
          title: 'Lows and highs are flagged',
          detail: 'Your coach reads them later. Nobody watches in real time.',
        },
        {
          icon: 'lock-closed-outline',
          title: 'Only your own coaches',
          detail: 'Other members and coaches never see your logs.',
        },
        {
          icon: 'toggle-outline',
          title: 'Stop whenever you like',
          detail: 'Turn it off in Profile, and their access ends at once.',
        },
      ]}
      allow={{ label: 'Share my logs', onPress: () => save(true) }}
      onSkip={() => save(false)}
      onBack={onBack}
      isBusy={update.isPending}
      error={update.error}
    />
  );
}
