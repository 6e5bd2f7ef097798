import { z } from 'zod';
import { listedPersonSchema } from '@/core/accounts/directory';
import { providerSchema, sessionSchema } from '@/core/accounts/session';
import { profileSchema, userSchema } from '@/core/accounts/user';
import { freeText } from '@/core/text';
import { searchPeople } from '@/server/accounts/directory';
import { describeUser, updateProfile } from '@/server/accounts/profile';
import { endSession, startSession } from '@/server/accounts/sessions';
import { findOrCreateUser } from '@/server/accounts/users';
import { doneSchema, type Api } from '@/server/http/api';
import { bearerToken } from '@/server/http/guard';
import { sessionRoom } from '@/server/realtime/rooms';
import type { ServerServices } from '@/server/services';

export function accountRoutes(api: Api, { db, now, identity }: ServerServices): void {
  api.get('/v1/auth/provider', {
    config: { isPublic: true },
    schema: {
      summary: 'The OpenID Connect provider to sign in with',
      response: { 200: providerSchema },
    },
    handler: async () => ({ issuer: identity.issuer, clientId: identity.clientId }),
  });

  api.post('/v1/auth/session', {
    config: { isPublic: true },
    schema: {
      summary: "Trade the provider's ID token for a session",
      body: z.object({ idToken: z.string().max(16_000) }),
      response: { 200: sessionSchema },
    },
    handler: async ({ body }) => {
      const user = await findOrCreateUser(db, await identity.verify(body.idToken), now());
      return {
        token: await startSession(db, user.id, now()),
        user: await describeUser(db, user, now()),
      };
    },
  });

  api.delete('/v1/auth/session', {
    schema: { summary: 'Sign out', response: { 200: doneSchema } },
    handler: async (request) => {
      const token = bearerToken(request);
      await endSession(db, token);
      api.io.in(sessionRoom(token)).disconnectSockets(true);
      return {};
    },
  });

  api.get('/v1/people', {
    config: { roles: ['admin'] },
    schema: {
      summary: 'Find people by name or account code',
      querystring: z.object({ search: freeText(80).default('') }),
      response: { 200: z.object({ people: z.array(listedPersonSchema) }) },
    },
    handler: async ({ query }) => ({ people: await searchPeople(db, query.search, now()) }),
  });

  api.get('/v1/me', {
    schema: { summary: 'The signed-in user', response: { 200: userSchema } },
    handler: ({ user }) => describeUser(db, user, now()),
  });

  api.patch('/v1/me', {
    schema: {
      summary: 'Change profile fields',
      body: profileSchema.partial(),
      response: { 200: userSchema },
    },
    handler: async ({ user, body }) =>
      describeUser(db, await updateProfile(db, user, body, now()), now()),
  });
}
