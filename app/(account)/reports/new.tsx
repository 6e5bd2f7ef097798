import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReportForm } from '@/components/moderation/ReportForm';
import type { Subject } from '@/core/moderation/case';

export default function NewReportRoute(): ReactNode {
  return <ReportForm target={useLocalSearchParams<{ subject: Subject; id: string }>()} />;
}
