import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import * as community from '@/wiring/community/ui';
import * as logging from '@/wiring/logging/ui';
import { ListRow } from '@/components/ui/ListRow';

export default function AdminRoute(): ReactNode {
  if (useMe().role !== 'admin') return <Redirect href="/" />;
  return (
    <Screen title="Admin panel">
      <Card isList>
        <community.AdminRows />
        <logging.AdminRows />
        <ListRow
          icon="map-outline"
          tone="teal"
          title="Programs"
          detail="Write and edit programs"
          onPress={() => router.push('/admin/programs')}
        />
        <ListRow
          icon="star-outline"
          tone="warning"
          title="Premium grants"
          detail="Give someone Premium until a date"
          onPress={() => router.push('/admin/premium')}
        />
      </Card>
    </Screen>
  );
}
