import type { ServerServices } from '@/server/services';

/** Finds for itself whatever is due, so that running late, twice or on two servers is harmless. */
export interface Job {
  name: string;
  cron: string;
  run: (services: ServerServices, stopping?: AbortSignal) => Promise<void>;
}
