import { directCalls } from '@/dev/standIns/relay';
import { fakeVerifier } from '@/dev/store/proofs';
import type { ServerServices } from '@/server/services';

/** What the dev server, the tests and the benchmarks all hand in. */
export const serverStandIns: Pick<ServerServices, 'contactEmail' | 'purchaseVerifier' | 'relay'> = {
  contactEmail: 'help@evenkeel.example',
  purchaseVerifier: fakeVerifier,
  relay: directCalls,
};
