import { callRoutes } from '@/server/calls/routes';
import { callSignalling } from '@/server/calls/signalling';
import { consultRoutes } from '@/server/consults/routes';
import { consults } from '@/server/database/migrations/14-consults';
import type { Job } from '@/server/jobs/job';
import { liveSessionRoutes } from '@/server/liveSessions/routes';

export const migrations: Record<string, string> = { '14-consults': consults };
export const routes = [consultRoutes, liveSessionRoutes, callRoutes];
export const sockets = [callSignalling];
export const jobs: Job[] = [];
