import { useState, type ReactNode } from 'react';
import { usePeopleSearch } from '@/api/people';
import { PremiumTag } from '@/components/billing/PremiumTag';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Input } from '@/components/ui/Input';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { accountCode, type ListedPerson } from '@/core/accounts/directory';

const ROLE_SUFFIXES = { member: '', coach: ' · Coach', admin: ' · Admin' };

export function PeopleSearch({ onPick }: { onPick: (person: ListedPerson) => void }): ReactNode {
  const [search, setSearch] = useState('');
  const found = usePeopleSearch(search);
  return (
    <>
      <Input
        label="Name or account code"
        value={search}
        onChangeText={setSearch}
        inputMode="search"
        autoCorrect={false}
        maxLength={80}
      />
      <Loaded query={found}>
        {({ people }) =>
          people.length === 0 ? (
            <EmptyState
              icon="search-outline"
              title="Nobody found"
              text="Members find their account code at the top of Profile."
            />
          ) : (
            <Card isList>
              {people.map((person) => (
                <ListRow
                  key={person.id}
                  title={person.name}
                  detail={accountCode(person.id) + ROLE_SUFFIXES[person.role]}
                  leading={<Avatar name={person.name} />}
                  trailing={<PremiumTag isPremium={person.plan === 'premium'} />}
                  onPress={() => onPick(person)}
                />
              ))}
            </Card>
          )
        }
      </Loaded>
    </>
  );
}
