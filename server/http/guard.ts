import type { FastifyRequest } from 'fastify';
import type { Role } from '@/core/accounts/user';
import { userOfSession } from '@/server/accounts/sessions';
import type { UserRow } from '@/server/accounts/tables';
import type { Api } from '@/server/http/api';
import { Refusal, signedOut } from '@/server/http/refusal';
import type { ServerServices } from '@/server/services';

declare module 'fastify' {
  interface FastifyRequest {
    user: UserRow;
  }
  interface FastifyContextConfig {
    /** Answers without a session. */
    isPublic?: boolean;
    /** Limits a route to these roles. */
    roles?: Role[];
  }
}

export function bearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
}

/** Every route needs a session unless it says otherwise. This runs before the body is read. */
export function guardRoutes(api: Api, { db, now }: ServerServices): void {
  api.decorateRequest('user');

  api.addHook('onRequest', async function identify(request) {
    const token = bearerToken(request);
    const user = token && (await userOfSession(db, token, now()));
    if (user) request.user = user;
  });

  api.addHook('onRequest', api.rateLimit());

  api.addHook('onRequest', async function admit({ user, routeOptions }) {
    const { isPublic, roles } = routeOptions.config;
    if (isPublic) return;
    if (!user) throw signedOut();
    if (roles && !roles.includes(user.role)) {
      throw new Refusal(403, 'forbidden', 'Your account is not allowed to do that.');
    }
  });
}
