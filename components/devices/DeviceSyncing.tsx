import type { ReactNode } from 'react';
import { DeviceSyncProvider } from '@/api/devices';
import { SensorAlerts } from '@/components/alerts/SensorAlerts';

/** Wraps every signed-in screen, so that a sync and its alert outlast the screen they began on. */
export function DeviceSyncing({ children }: { children: ReactNode }): ReactNode {
  return (
    <DeviceSyncProvider>
      <SensorAlerts />
      {children}
    </DeviceSyncProvider>
  );
}
