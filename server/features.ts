import { accountRoutes } from '@/server/accounts/routes';
import { deliverNudgesJob, writeNudgesJob } from '@/server/aiCoach/jobs';
import { aiCoachRoutes } from '@/server/aiCoach/routes';
import { billingRoutes } from '@/server/billing/routes';
import { callRoutes } from '@/server/calls/routes';
import { callSignalling } from '@/server/calls/signalling';
import { challengeRoutes } from '@/server/challenges/routes';
import { chatRoutes } from '@/server/chat/routes';
import { chatSockets } from '@/server/chat/sockets';
import { postRoutes } from '@/server/circles/postRoutes';
import { circleRoutes } from '@/server/circles/routes';
import { applicationRoutes } from '@/server/coaches/applicationRoutes';
import { assignmentRoutes } from '@/server/coaches/assignmentRoutes';
import { coachedMemberRoutes } from '@/server/coaches/memberRoutes';
import { communityRoutes } from '@/server/community/routes';
import { consultRoutes } from '@/server/consults/routes';
import { deviceRoutes } from '@/server/devices/routes';
import { draftRoutes } from '@/server/drafts/routes';
import { entryRoutes } from '@/server/entries/routes';
import { foodRoutes } from '@/server/foods/routes';
import type { Api } from '@/server/http/api';
import { statusRoutes } from '@/server/http/status';
import { importRoutes } from '@/server/imports/routes';
import type { Job } from '@/server/jobs/job';
import { liveSessionRoutes } from '@/server/liveSessions/routes';
import { medicineRoutes } from '@/server/medicines/routes';
import { moderationRoutes } from '@/server/moderation/adminRoutes';
import { reportRoutes } from '@/server/moderation/routes';
import { photoRoutes } from '@/server/photos/routes';
import { purgeJob } from '@/server/privacy/purge';
import { privacyRoutes } from '@/server/privacy/routes';
import { enrollmentRoutes } from '@/server/programs/enrollmentRoutes';
import { programRoutes } from '@/server/programs/routes';
import type { SocketFeature } from '@/server/realtime/events';
import type { ServerServices } from '@/server/services';
import { todayRoutes } from '@/server/today/routes';
import { trendRoutes } from '@/server/trends/routes';

export const ROUTES: ((api: Api, services: ServerServices) => void)[] = [
  statusRoutes,
  accountRoutes,
  privacyRoutes,
  entryRoutes,
  todayRoutes,
  trendRoutes,
  draftRoutes,
  photoRoutes,
  foodRoutes,
  medicineRoutes,
  deviceRoutes,
  importRoutes,
  billingRoutes,
  programRoutes,
  enrollmentRoutes,
  communityRoutes,
  challengeRoutes,
  circleRoutes,
  postRoutes,
  reportRoutes,
  moderationRoutes,
  coachedMemberRoutes,
  applicationRoutes,
  assignmentRoutes,
  chatRoutes,
  aiCoachRoutes,
  consultRoutes,
  liveSessionRoutes,
  callRoutes,
];

export const SOCKET_FEATURES: SocketFeature[] = [chatSockets, callSignalling];

export const JOBS: Job[] = [deliverNudgesJob, writeNudgesJob, purgeJob];
