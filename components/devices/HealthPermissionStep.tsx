import type { ReactNode } from 'react';
import { useConnectDevices } from '@/api/devices';
import { SensorAlarmsNotice } from '@/components/alerts/SensorAlarmsNotice';
import { AccessHelp } from '@/components/devices/AccessHelp';
import { SYNC_BENEFITS } from '@/components/devices/benefits';
import { PermissionStep } from '@/components/onboarding/PermissionStep';
import { useServices } from '@/context/services';
import { PLATFORM_NAMES } from '@/core/devices/link';
import type { Access } from '@/core/devices/records';

export function HealthPermissionStep({ onDone }: { onDone: () => void }): ReactNode {
  const name = PLATFORM_NAMES[useServices().healthSource.platform];
  const connect = useConnectDevices();

  function onSuccess(access: Access): void {
    if (access === 'granted') onDone();
  }

  return (
    <PermissionStep
      title="Your devices"
      text={`Bring in what your sensor, watch and scale already save to ${name}.`}
      points={SYNC_BENEFITS}
      allow={{ label: `Connect ${name}`, onPress: () => connect.mutate(undefined, { onSuccess }) }}
      onSkip={onDone}
      isBusy={connect.isPending}
      error={connect.error}
    >
      {connect.data && connect.data !== 'granted' ? (
        <AccessHelp problem={connect.data} />
      ) : (
        <SensorAlarmsNotice />
      )}
    </PermissionStep>
  );
}
