import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Provider } from '@/core/accounts/session';
import { Refusal } from '@/server/http/refusal';

export interface Identity {
  issuer: string;
  subject: string;
}

export interface IdentityProvider extends Provider {
  verify(idToken: string): Promise<Identity>;
}

const PROVIDER_TIMEOUT_MS = 5000;
const CLOCK_TOLERANCE_S = 30;

async function discoverKeys(issuer: string): Promise<JWTVerifyGetKey> {
  const address = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
  const reply = await fetch(address, { signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS) });
  const discovery = z.object({ jwks_uri: z.url() }).parse(await reply.json());
  return createRemoteJWKSet(new URL(discovery.jwks_uri), { timeoutDuration: PROVIDER_TIMEOUT_MS });
}

/** jose also throws its own errors when the provider's keys cannot be fetched. */
const PROVIDER_FAULTS = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

function refusalFor(error: unknown): Refusal {
  if (error instanceof errors.JOSEError && !PROVIDER_FAULTS.includes(error.code)) {
    return new Refusal(401, 'sign_in_refused', 'That sign-in was not accepted. Please try again.');
  }
  return new Refusal(
    503,
    'provider_unreachable',
    'The sign-in provider cannot be reached. Please try again.',
  );
}

export function openIdProvider({ issuer, clientId }: Provider): IdentityProvider {
  let keys: JWTVerifyGetKey | undefined;

  async function verify(idToken: string): Promise<Identity> {
    try {
      keys ??= await discoverKeys(issuer);
      const { payload } = await jwtVerify(idToken, keys, {
        issuer,
        audience: clientId,
        requiredClaims: ['sub', 'exp'],
        clockTolerance: CLOCK_TOLERANCE_S,
      });
      return { issuer, subject: String(payload.sub) };
    } catch (error) {
      throw refusalFor(error);
    }
  }

  return { issuer, clientId, verify };
}
