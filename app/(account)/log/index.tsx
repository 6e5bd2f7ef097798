import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FORM_LINKS } from '@/components/entries/formLinks';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';

export default function LogMenuRoute(): ReactNode {
  return (
    <Screen title="Log by hand" leave="close">
      <Card isList>
        {Object.values(FORM_LINKS).map(({ href, ...row }) => (
          <ListRow key={href} {...row} onPress={() => router.replace(href)} />
        ))}
      </Card>
    </Screen>
  );
}
