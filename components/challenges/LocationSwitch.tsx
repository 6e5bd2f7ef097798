import { useMutation } from '@tanstack/react-query';
import { requestForegroundPermissionsAsync } from 'expo-location';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useMe, useUpdateProfile } from '@/api/me';
import { SwitchRow } from '@/components/ui/ListRow';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useShowToast } from '@/context/toasts';

export function LocationSwitch(): ReactNode {
  const { locationOptIn } = useMe();
  const update = useUpdateProfile();
  const showToast = useShowToast();

  const choice = useMutation({
    mutationFn: async (isOn: boolean) => {
      const isDeclined = isOn && !(await requestForegroundPermissionsAsync()).granted;
      if (isDeclined) {
        showToast({
          text: 'Location is not allowed, so all challenges are listed',
          action: { label: 'Settings', onPress: () => Linking.openSettings() },
        });
      } else {
        await update.mutateAsync({ locationOptIn: isOn });
      }
    },
    onError: useErrorToast(),
  });

  return (
    <SwitchRow
      icon="location-outline"
      title="Use my location"
      detail="Hides local challenges that are far away. Your position stays on this phone."
      value={choice.isPending ? choice.variables : locationOptIn}
      onChange={(isOn) => choice.mutate(isOn)}
    />
  );
}
