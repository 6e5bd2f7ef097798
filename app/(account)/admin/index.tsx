import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import * as community from '@/wiring/community/ui';
import * as logging from '@/wiring/logging/ui';

export default function AdminRoute(): ReactNode {
  if (useMe().role !== 'admin') return <Redirect href="/" />;
  return (
    <Screen title="Admin panel">
      <Card isList>
        <community.AdminRows />
        <logging.AdminRows />
      </Card>
    </Screen>
  );
}
