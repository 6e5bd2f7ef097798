import { useState, type ReactNode } from 'react';
import { PeopleSearch } from '@/components/accounts/PeopleSearch';
import { GrantSheet } from '@/components/admin/GrantSheet';
import { Screen } from '@/components/ui/Screen';
import type { ListedPerson } from '@/core/accounts/directory';

export default function GrantPremiumRoute(): ReactNode {
  const [person, setPerson] = useState<ListedPerson>();
  return (
    <Screen title="Premium grants">
      <PeopleSearch onPick={setPerson} />
      {person && <GrantSheet person={person} onClose={() => setPerson(undefined)} />}
    </Screen>
  );
}
