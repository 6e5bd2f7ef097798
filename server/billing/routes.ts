import { z } from 'zod';
import { entitlementSchema } from '@/core/billing/entitlement';
import { daySchema } from '@/core/time';
import { findUser } from '@/server/accounts/directory';
import { endGrant, grantPremium } from '@/server/billing/grants';
import { readEntitlement } from '@/server/billing/plan';
import { storePurchases, verifyProofs } from '@/server/billing/proofs';
import { doneSchema, idParamsSchema, type Api } from '@/server/http/api';
import { announceChange } from '@/server/realtime/rooms';
import type { ServerServices } from '@/server/services';

const proofsSchema = z.object({
  proofs: z.array(z.string()).max(50, 'Send at most 50 proofs at a time.'),
});

export function billingRoutes(api: Api, { db, now, purchaseVerifier }: ServerServices): void {
  api.get('/v1/billing', {
    schema: {
      summary: 'The plan, its state and the purchase history',
      response: { 200: entitlementSchema },
    },
    handler: ({ user }) => readEntitlement(db, user.id, now()),
  });

  api.post('/v1/billing/sync', {
    schema: {
      summary: "Report the store's proofs of purchase",
      body: proofsSchema,
      response: { 200: entitlementSchema },
    },
    handler: async ({ user, body }) => {
      await storePurchases(db, user.id, await verifyProofs(purchaseVerifier, body.proofs), now());
      return readEntitlement(db, user.id, now());
    },
  });

  api.put('/v1/people/:id/grant', {
    config: { roles: ['admin'] },
    schema: {
      summary: 'Give premium through a date',
      params: idParamsSchema,
      body: z.object({ lastDay: daySchema }),
      response: { 200: doneSchema },
    },
    handler: async ({ params, body }) => {
      await grantPremium(db, await findUser(db, params.id), body.lastDay, now());
      announceChange(api.io, [params.id], 'me');
      return {};
    },
  });

  api.delete('/v1/people/:id/grant', {
    config: { roles: ['admin'] },
    schema: {
      summary: 'End granted premium now',
      params: idParamsSchema,
      response: { 200: doneSchema },
    },
    handler: async ({ params }) => {
      await endGrant(db, params.id, now());
      announceChange(api.io, [params.id], 'me');
      return {};
    },
  });
}
