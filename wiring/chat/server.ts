import type { Job } from '@/server/jobs/job';
import type { SocketFeature } from '@/server/realtime/events';
import type { Api } from '@/server/http/api';
import type { ServerServices } from '@/server/services';

export const migrations: Record<string, string> = {};
export const routes: ((api: Api, services: ServerServices) => void)[] = [];
export const sockets: SocketFeature[] = [];
export const jobs: Job[] = [];
