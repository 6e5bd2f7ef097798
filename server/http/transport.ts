import { readFileSync } from 'node:fs';
import type { ServerOptions } from '@/server/app';
import type { Config } from '@/server/config';
import type { Api } from '@/server/http/api';
import { Refusal } from '@/server/http/refusal';

function notEncrypted(): Refusal {
  return new Refusal(403, 'https_required', 'Evenkeel answers only over https.');
}

async function refusePlainRequests(api: Api): Promise<void> {
  api.addHook('onRequest', async ({ protocol, url }) => {
    // The proxy's own health check comes in the clear, and carries nothing.
    if (protocol !== 'https' && url !== '/health') throw notEncrypted();
  });
  api.io.use(({ handshake }, next) => {
    const isEncrypted = /^(https|wss)$/.test(String(handshake.headers['x-forwarded-proto']));
    next(isEncrypted ? undefined : notEncrypted());
  });
}

/** Either the server speaks TLS, or it answers only what its proxy received over TLS. */
export function encryptedTransport({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
  TLS_PROXY,
}: Config): ServerOptions {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) {
    return { fastify: { trustProxy: TLS_PROXY }, prepare: refusePlainRequests };
  }
  const fastify = {
    trustProxy: TLS_PROXY,
    https: { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) },
  };
  return { fastify };
}
