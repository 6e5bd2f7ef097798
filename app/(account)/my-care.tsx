import type { ReactNode } from 'react';
import { MyCare } from '@/components/coaches/MyCare';
import { Screen } from '@/components/ui/Screen';

export default function MyCareRoute(): ReactNode {
  return (
    <Screen title="My care">
      <MyCare />
    </Screen>
  );
}
