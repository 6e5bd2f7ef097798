import type { ReactNode } from 'react';
import { ReportedReplies } from '@/components/aiCoach/ReportedReplies';
import { Screen } from '@/components/ui/Screen';

export default function ReportedRepliesRoute(): ReactNode {
  return (
    <Screen title="Reported AI replies" scrolls={false}>
      <ReportedReplies />
    </Screen>
  );
}
