import type { ComponentType, ReactNode } from 'react';
import { useMe } from '@/api/me';
import { WithPerson } from '@/components/coaches/WithPerson';
import { useTrendLink } from '@/components/trends/links';
import type { Person } from '@/core/accounts/user';

export interface TrendScreenProps {
  person: Person;
  day?: string;
  /** The member's name, when a coach is looking. */
  subtitle?: string;
}

/** Opens a screen for the member and the day that its link names. */
export function TrendRoute({
  screen: TrendScreen,
}: {
  screen: ComponentType<TrendScreenProps>;
}): ReactNode {
  const { memberId, day } = useTrendLink();
  const me = useMe();
  return (
    <WithPerson id={memberId}>
      {(person) => (
        <TrendScreen
          person={person}
          day={day}
          subtitle={person.id === me.id ? undefined : person.name}
        />
      )}
    </WithPerson>
  );
}
