import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SanctionTask, type SanctionParams } from '@/components/moderation/SanctionTask';

export default function SanctionRoute(): ReactNode {
  return <SanctionTask {...useLocalSearchParams<SanctionParams>()} />;
}
