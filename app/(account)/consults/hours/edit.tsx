import type { ReactNode } from 'react';
import { useWeeklyHours } from '@/api/consults';
import { HoursEditor } from '@/components/consults/HoursEditor';
import { LoadedScreen } from '@/components/ui/LoadedScreen';

export default function HoursRoute(): ReactNode {
  return (
    <LoadedScreen title="Weekly hours" query={useWeeklyHours()}>
      {(published) => <HoursEditor published={published} />}
    </LoadedScreen>
  );
}
