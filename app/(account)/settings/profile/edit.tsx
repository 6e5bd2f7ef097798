import type { ReactNode } from 'react';
import { useMe, useUpdateProfile } from '@/api/me';
import { AboutFields, HealthFields, useProfileForm } from '@/components/accounts/profileForm';
import { FormScreen } from '@/components/forms/FormScreen';
import { goBack } from '@/components/navigation/goBack';

export default function EditProfileRoute(): ReactNode {
  const form = useProfileForm(useMe());
  const update = useUpdateProfile();
  return (
    <FormScreen
      title="Edit profile"
      form={form}
      onSubmit={(profile) => update.mutateAsync(profile).then(goBack)}
    >
      <AboutFields />
      <HealthFields />
    </FormScreen>
  );
}
