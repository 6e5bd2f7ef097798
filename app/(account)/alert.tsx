import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { GlucoseAlert, type AlertParams } from '@/components/alerts/GlucoseAlert';

export default function AlertRoute(): ReactNode {
  return <GlucoseAlert {...useLocalSearchParams<AlertParams>()} />;
}
