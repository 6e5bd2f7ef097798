import { statusRoutes } from '@/server/http/status';
import { accountRoutes } from '@/server/accounts/routes';
import { privacyRoutes } from '@/server/privacy/routes';
import { entryRoutes } from '@/server/entries/routes';
import { todayRoutes } from '@/server/today/routes';
import { trendRoutes } from '@/server/trends/routes';
import { draftRoutes } from '@/server/drafts/routes';
import { photoRoutes } from '@/server/photos/routes';
import { foodRoutes } from '@/server/foods/routes';
import { medicineRoutes } from '@/server/medicines/routes';
import { deviceRoutes } from '@/server/devices/routes';
import { importRoutes } from '@/server/imports/routes';
import { billingRoutes } from '@/server/billing/routes';
import { programRoutes } from '@/server/programs/routes';
import { enrollmentRoutes } from '@/server/programs/enrollmentRoutes';
import { communityRoutes } from '@/server/community/routes';
import { challengeRoutes } from '@/server/challenges/routes';
import { circleRoutes } from '@/server/circles/routes';
import { postRoutes } from '@/server/circles/postRoutes';
import { reportRoutes } from '@/server/moderation/routes';
import { moderationRoutes } from '@/server/moderation/adminRoutes';
import { coachedMemberRoutes } from '@/server/coaches/memberRoutes';
import { applicationRoutes } from '@/server/coaches/applicationRoutes';
import { assignmentRoutes } from '@/server/coaches/assignmentRoutes';
import { chatRoutes } from '@/server/chat/routes';
import { aiCoachRoutes } from '@/server/aiCoach/routes';
import { consultRoutes } from '@/server/consults/routes';
import { liveSessionRoutes } from '@/server/liveSessions/routes';
import { callRoutes } from '@/server/calls/routes';
import type { Api } from '@/server/http/api';
import type { ServerServices } from '@/server/services';
import type { SocketFeature } from '@/server/realtime/events';
import type { Job } from '@/server/jobs/job';
import { chatSockets } from '@/server/chat/sockets';
import { callSignalling } from '@/server/calls/signalling';
import { deliverNudgesJob } from '@/server/aiCoach/jobs';
import { writeNudgesJob } from '@/server/aiCoach/jobs';
import { purgeJob } from '@/server/privacy/purge';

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
