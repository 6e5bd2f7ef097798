import type { IdentityProvider } from '@/server/accounts/identity';
import type { Db } from '@/server/database/connect';
import type { ServerParts } from '@/wiring/logging/server-types';

/** What an entry point hands to the server. */
export interface ServerServices extends ServerParts {
  db: Db;
  now: () => Date;
  identity: IdentityProvider;
  /** Where members can write to whoever runs this server. */
  contactEmail: string;
}
