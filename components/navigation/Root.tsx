import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { ServicesContext } from '@/context/services';
import type { Services } from '@/services/services';

const routes = require.context('../../app', true, /\.tsx$/);

/** The whole app. Each entry point registers it with its own services. */
export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
