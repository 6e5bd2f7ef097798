import { accountRoutes } from '@/server/accounts/routes';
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
import { coachedMemberRoutes } from '@/server/coaches/memberRoutes';
import { applicationRoutes } from '@/server/coaches/applicationRoutes';
import { assignmentRoutes } from '@/server/coaches/assignmentRoutes';
import type { Job } from '@/server/jobs/job';
import { purgeJob } from '@/server/privacy/purge';
import type { SocketFeature } from '@/server/realtime/events';
import * as chat from '@/wiring/chat/server';
import * as video from '@/wiring/video/server';
import * as trends from '@/wiring/trends/server';
import { privacyRoutes } from '@/server/privacy/routes';

export const ROUTES: ((api: Api, services: ServerServices) => void)[] = [
  statusRoutes,
  accountRoutes,
  entryRoutes,
  todayRoutes,
  trendRoutes,
  coachedMemberRoutes,
  applicationRoutes,
  assignmentRoutes,
  privacyRoutes,
  billingRoutes,
  programRoutes,
  enrollmentRoutes,
  ...logging.routes,
  ...devices.routes,
  ...community.routes,
  ...chat.routes,
  ...video.routes,
  ...trends.routes,
];

export const SOCKET_FEATURES: SocketFeature[] = [...chat.sockets, ...video.sockets];

export const JOBS: Job[] = [purgeJob, ...chat.jobs, ...video.jobs];
