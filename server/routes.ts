import { accountRoutes } from '@/server/accounts/routes';
import { coachRoutes } from '@/server/coaches/routes';
import { entryRoutes } from '@/server/entries/routes';
import type { Api } from '@/server/http/api';
import { statusRoutes } from '@/server/http/status';
import type { ServerServices } from '@/server/services';
import { todayRoutes } from '@/server/today/routes';
import { trendRoutes } from '@/server/trends/routes';
import * as community from '@/wiring/community/server';
import * as devices from '@/wiring/devices/server';
import * as logging from '@/wiring/logging/server';
import { billingRoutes } from '@/server/billing/routes';
import { programRoutes } from '@/server/programs/routes';
import { enrollmentRoutes } from '@/server/programs/enrollmentRoutes';

export const ROUTES: ((api: Api, services: ServerServices) => void)[] = [
  statusRoutes,
  accountRoutes,
  entryRoutes,
  todayRoutes,
  trendRoutes,
  coachRoutes,
  billingRoutes,
  programRoutes,
  enrollmentRoutes,
  ...logging.routes,
  ...devices.routes,
  ...community.routes,
];
