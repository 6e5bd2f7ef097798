import type { ReactNode } from 'react';
import { Devices } from '@/components/devices/Devices';

export default function DevicesRoute(): ReactNode {
  return <Devices />;
}
