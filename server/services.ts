import type { IdentityProvider } from '@/server/accounts/identity';
import type { AiClient } from '@/server/ai/client';
import type { PurchaseVerifier } from '@/server/billing/verifier';
import type { Relay } from '@/server/calls/relay';
import type { Db } from '@/server/database/connect';

/** What an entry point hands to the server. */
export interface ServerServices {
  db: Db;
  /** Socket.IO and the job queue keep connections of their own. */
  databaseUrl: string;
  now: () => Date;
  identity: IdentityProvider;
  /** Null when the operator runs no AI server. */
  ai: AiClient | null;
  /** Where members can write to whoever runs this server. */
  contactEmail: string;
  /** Null where there is no store adapter. No proof is accepted then. */
  purchaseVerifier: PurchaseVerifier | null;
  /** Null where the operator runs none. Calls are refused then, since they would show addresses. */
  relay: Relay | null;
}
