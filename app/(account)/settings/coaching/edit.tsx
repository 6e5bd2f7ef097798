import type { ReactNode } from 'react';
import { useMyApplication } from '@/api/coaches';
import { ApplicationForm } from '@/components/coaches/ApplicationForm';
import { LoadedScreen } from '@/components/ui/LoadedScreen';

export default function CoachApplicationRoute(): ReactNode {
  return (
    <LoadedScreen title="Coaching" query={useMyApplication()}>
      {({ application }) => <ApplicationForm earlier={application} />}
    </LoadedScreen>
  );
}
