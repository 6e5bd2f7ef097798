import { devices } from '@/server/database/migrations/06-devices';
import { deviceRoutes } from '@/server/devices/routes';
import type { Api } from '@/server/http/api';
import { importRoutes } from '@/server/imports/routes';
import type { ServerServices } from '@/server/services';

export const migrations: Record<string, string> = { '06-devices': devices };
export const routes: ((api: Api, services: ServerServices) => void)[] = [
  deviceRoutes,
  importRoutes,
];
