import type { ReactNode } from 'react';
import { useRoster } from '@/api/coaches';
import { Roster } from '@/components/admin/Roster';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';

export default function CoachApprovalsRoute(): ReactNode {
  return (
    <Screen title="Coaches">
      <Loaded query={useRoster()}>{({ coaches }) => <Roster coaches={coaches} />}</Loaded>
    </Screen>
  );
}
