import { randomUUID } from 'node:crypto';
import { createFakeStore } from '@/dev/store/fakeStore';
import { clock } from '@/test/support/clock';

/** A store account that starts with no purchases. `charges()` lists what it has been billed. */
export function createTestStore() {
  let charges = [];
  const ledger = {
    read: async () => charges,
    write: async (written) => {
      charges = written;
    },
  };
  return { ...createFakeStore(ledger, clock.now, randomUUID), charges: () => charges };
}

export const syncProofs = (member, proofs) => member.post('/v1/billing/sync', { proofs });

/** Does what the phone does on each open, and gives the entitlement. */
export const reportStore = async (member, store) =>
  (await syncProofs(member, await store.entitlement())).data;

export const planSeenBy = async (member) => (await member.get('/v1/me')).data.plan;

export async function subscribe(member, planId = 'monthly') {
  const store = createTestStore();
  await store.purchase(planId);
  await reportStore(member, store);
  return store;
}
