import type { ReactNode } from 'react';
import { useMe, useUpdateProfile } from '@/api/me';
import type { IconName } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';

interface ProfileSwitchProps {
  name: 'sharesLogs' | 'aiConsent' | 'locationOptIn';
  icon: IconName;
  title: string;
  detail: string;
}

export function ProfileSwitch({ name, ...row }: ProfileSwitchProps): ReactNode {
  const me = useMe();
  const update = useUpdateProfile();
  const shown = update.isPending ? { ...me, ...update.variables } : me;
  return (
    <>
      <SwitchRow
        {...row}
        value={shown[name]}
        onChange={(isOn) => update.mutate({ [name]: isOn })}
      />
      <ErrorNotice error={update.error} />
    </>
  );
}
