import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReconsiderTask, type ReconsiderParams } from '@/components/moderation/ReconsiderTask';

export default function ReconsiderRoute(): ReactNode {
  return <ReconsiderTask {...useLocalSearchParams<ReconsiderParams>()} />;
}
