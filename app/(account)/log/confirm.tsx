import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CaptureFlow } from '@/components/drafts/CaptureFlow';

export default function ConfirmRoute(): ReactNode {
  return <CaptureFlow id={useLocalSearchParams<{ id: string }>().id} />;
}
