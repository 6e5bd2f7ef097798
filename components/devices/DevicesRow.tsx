import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsPhoneConnected } from '@/api/devices';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/services';
import { PLATFORM_NAMES } from '@/core/devices/link';

export function DevicesRow(): ReactNode {
  const name = PLATFORM_NAMES[useServices().healthSource.platform];
  return (
    <ListRow
      icon="watch-outline"
      title="Devices"
      detail={useIsPhoneConnected() ? `${name} is connected` : `${name} and sensor files`}
      onPress={() => router.push('/devices')}
    />
  );
}
