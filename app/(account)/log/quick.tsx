import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QuickLog } from '@/components/drafts/QuickLog';
import { captureSchema } from '@/core/drafts/capture';

export default function QuickLogRoute(): ReactNode {
  const { mode } = useLocalSearchParams();
  return <QuickLog firstMode={captureSchema.shape.mode.catch('text').parse(mode)} />;
}
