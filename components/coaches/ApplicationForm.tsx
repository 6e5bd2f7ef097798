import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useApplyToCoach } from '@/api/coaches';
import { ChoiceField, TextField } from '@/components/forms/fields';
import { FormScreen } from '@/components/forms/FormScreen';
import { goBack } from '@/components/navigation/goBack';
import { Notice } from '@/components/ui/Notice';
import { useShowToast } from '@/context/toasts';
import {
  applicationSchema,
  SPECIALTY_LABELS,
  type Application,
  type Approval,
} from '@/core/coaches/coach';

const STANDINGS: Record<Approval | 'none', string> = {
  none: 'An admin checks each application. Once you are approved, the Coach tab shows your members.',
  waiting: 'Your application is waiting for an admin. You can still change it.',
  declined: 'Your application was not approved. You may apply again.',
  approved: 'You are an approved coach.',
};

export function ApplicationForm({
  earlier,
}: {
  earlier: (Application & { approval: Approval }) | null;
}): ReactNode {
  const apply = useApplyToCoach();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(applicationSchema),
    defaultValues: earlier ?? { bio: '' },
  });
  const isApproved = earlier?.approval === 'approved';

  async function submit(application: Application): Promise<void> {
    await apply.mutateAsync(application);
    goBack();
    showToast({ text: isApproved ? 'Coach profile saved' : 'Application sent' });
  }

  return (
    <FormScreen
      title={isApproved ? 'Coach profile' : 'Apply to coach'}
      submitLabel={isApproved ? 'Save' : 'Send application'}
      form={form}
      onSubmit={submit}
    >
      <Notice text={STANDINGS[earlier?.approval ?? 'none']} />
      {!isApproved && <ChoiceField name="specialty" label="Specialty" options={SPECIALTY_LABELS} />}
      <TextField
        name="bio"
        label="About you"
        hint="Your qualifications and how you work. Members will see this."
        multiline
      />
    </FormScreen>
  );
}
