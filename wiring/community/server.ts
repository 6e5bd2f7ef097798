import { challengeRoutes } from '@/server/challenges/routes';
import { postRoutes } from '@/server/circles/postRoutes';
import { circleRoutes } from '@/server/circles/routes';
import { communityRoutes } from '@/server/community/routes';
import { community } from '@/server/database/migrations/07-community';
import { challenges } from '@/server/database/migrations/08-challenges';
import { circles } from '@/server/database/migrations/09-circles';
import { moderation } from '@/server/database/migrations/10-moderation';
import type { Api } from '@/server/http/api';
import { moderationRoutes } from '@/server/moderation/adminRoutes';
import { reportRoutes } from '@/server/moderation/routes';
import type { ServerServices } from '@/server/services';

export const migrations: Record<string, string> = {
  '07-community': community,
  '08-challenges': challenges,
  '09-circles': circles,
  '10-moderation': moderation,
};
export const routes: ((api: Api, services: ServerServices) => void)[] = [
  communityRoutes,
  challengeRoutes,
  circleRoutes,
  postRoutes,
  reportRoutes,
  moderationRoutes,
];
