import type { ReactNode } from 'react';
import { useBlocks, useUnblock } from '@/api/circles';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { ErrorNotice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';

export function BlockedMembers(): ReactNode {
  const unblock = useUnblock();
  return (
    <Section title="Blocked members">
      <ErrorNotice error={unblock.error} />
      <Loaded query={useBlocks()}>
        {({ blocks }) => (
          <Card isList>
            {blocks.length === 0 && (
              <ListRow
                icon="ban-outline"
                tone="neutral"
                title="Nobody is blocked"
                detail="To block someone, open the menu on one of their posts."
              />
            )}
            {blocks.map(({ id, name }) => (
              <ListRow
                key={id}
                title={name}
                leading={<Avatar name={name} />}
                stacks
                trailing={
                  <Button
                    label="Unblock"
                    name={`Unblock ${name}`}
                    variant="soft"
                    isSmall
                    isBusy={unblock.isPending && unblock.variables === id}
                    onPress={() => unblock.mutate(id)}
                  />
                }
              />
            ))}
          </Card>
        )}
      </Loaded>
    </Section>
  );
}
