import type { Provider } from '@/core/accounts/session';
import { DEV_ISSUER } from '@/dev/logins';
import { openIdProvider, type IdentityProvider } from '@/server/accounts/identity';

/** The real token checks, with each account filed under the test logins' fixed issuer. */
export function devIdentity(provider: Provider): IdentityProvider {
  const real = openIdProvider(provider);
  return {
    ...real,
    verify: async (idToken) => ({ ...(await real.verify(idToken)), issuer: DEV_ISSUER }),
  };
}
