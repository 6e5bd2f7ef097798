import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';

export function SensorAlarmsNotice(): ReactNode {
  return (
    <Notice
      tone="neutral"
      icon="notifications-outline"
      text="Evenkeel does not replace your sensor’s alarms. Keep them on: readings can arrive hours late, and only when you open the app."
    />
  );
}
