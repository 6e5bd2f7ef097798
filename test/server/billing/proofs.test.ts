import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { purchaseSchema } from '@/core/billing/purchase';
import { DAY_MS, shiftInstant } from '@/core/time';
import { proofOf } from '@/dev/store/proofs';
import { verifyProofs } from '@/server/billing/proofs';
import {
  createTestStore,
  planSeenBy,
  reportStore,
  subscribe,
  syncProofs,
} from '@/test/support/billing';
import { clock, NOW } from '@/test/support/clock';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const newProof = async () => (await createTestStore().purchase('monthly')).proof;

test('a proof sent twice at once is one purchase', async () => {
  const [member, proof] = [await server.member(), await newProof()];

  await Promise.all([syncProofs(member, [proof]), syncProofs(member, [proof])]);

  expect((await member.get('/v1/billing')).data.purchases).toHaveLength(1);
});

test('a proof tied to another account is refused, saying why, and its owner keeps it', async () => {
  const [owner, other] = [await server.member(), await server.member()];
  const store = await subscribe(owner);

  expect((await reportStore(other, store)).message).toMatch('belongs to another Evenkeel account');
  expect([await planSeenBy(owner), await planSeenBy(other)]).toEqual(['premium', 'free']);
});

test("another account cannot claim a subscription's renewal", async () => {
  const [owner, other] = [await server.member(), await server.member()];
  const store = await subscribe(owner);
  await store.renew();

  await syncProofs(other, (await store.entitlement()).slice(-1));

  expect(await planSeenBy(other)).toBe('free');
});

test('of two accounts that report one proof at once, one gets it', async () => {
  const [members, proof] = [[await server.member(), await server.member()], await newProof()];

  const replies = await Promise.all(members.map((member) => syncProofs(member, [proof])));

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test("another account's ended subscription does not stand in the way of a new one", async () => {
  const [earlier, later] = [await server.member(), await server.member()];
  const store = await subscribe(earlier);
  await store.lapse();

  await store.purchase('monthly');

  expect((await reportStore(later, store)).plan).toBe('premium');
});

test('a store that lists nothing causes no downgrade', async () => {
  const member = await server.member();
  await subscribe(member);

  expect((await syncProofs(member, [])).data.plan).toBe('premium');
});

test('an old active proof arriving after the refund changes nothing', async () => {
  const member = await server.member();
  const store = await subscribe(member);
  const oldProofs = await store.entitlement();
  clock.advance(DAY_MS);
  await store.refund();
  await reportStore(member, store);

  expect((await syncProofs(member, oldProofs)).data).toMatchObject({
    plan: 'free',
    state: 'refunded',
  });
});

const yearlyProof = (fields) =>
  proofOf({
    id: 'year',
    subscriptionId: 'one',
    period: 'year',
    status: 'active',
    purchasedAt: '2027-01-01T00:00:00.000Z',
    expiresAt: '2028-01-01T00:00:00.000Z',
    statedAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  });

test('a refund stands even against a later word of the store', async () => {
  const member = await server.member();
  await syncProofs(member, [yearlyProof({ status: 'refunded' })]);

  const { data } = await syncProofs(member, [yearlyProof({ statedAt: NOW })]);

  expect(data.state).toBe('refunded');
});

test('an unexpired charge gives nothing once the one that replaced it has expired', async () => {
  const member = await server.member();
  const replacement = {
    id: 'month',
    period: 'month',
    purchasedAt: '2027-02-01T00:00:00.000Z',
    expiresAt: '2027-03-01T00:00:00.000Z',
  };

  await syncProofs(member, [yearlyProof(), yearlyProof(replacement)]);

  expect((await member.get('/v1/me')).data.plan).toBe('free');
});

test('a forged proof changes nothing', async () => {
  const member = await server.member();

  await syncProofs(member, [(await newProof()).replace('month', 'year'), 'premium']);

  expect(await planSeenBy(member)).toBe('free');
});

test('a forged proof does not cost a true one sent with it', async () => {
  const member = await server.member();

  expect((await syncProofs(member, ['forged', await newProof()])).data.plan).toBe('premium');
});

test("a server with no verifier accepts no proof, not even the fake store's", async () => {
  await expect(verifyProofs(null, [await newProof()])).rejects.toMatchObject({
    code: 'purchases_unavailable',
  });
});

test('a verifier that cannot reach its store asks for a retry', async () => {
  const verifier = { verify: () => Promise.reject(new Error('timeout')) };

  await expect(verifyProofs(verifier, ['any'])).rejects.toMatchObject({ status: 503 });
});

test('the same proofs in any order, with repeats, give the same plan', async () => {
  const daysFromNow = (days) => shiftInstant(NOW, days * DAY_MS);
  const statement = fc.record({
    subscription: fc.nat(1),
    charge: fc.nat(1),
    status: fc.constantFrom(...purchaseSchema.shape.status.options),
    expiresAt: fc.constantFrom(-1, 10, 20).map(daysFromNow),
    statedAt: fc.constantFrom(-3, -2).map(daysFromNow),
  });
  const twoOrders = fc
    .array(statement, { minLength: 2, maxLength: 6 })
    .chain((statements) =>
      fc.tuple(
        fc.constant(statements),
        fc.shuffledSubarray([...statements, ...statements], { minLength: statements.length * 2 }),
      ),
    );

  async function standingAfter(statements) {
    const [member, account] = [await server.member(), randomUUID()];
    for (const { subscription, charge, ...stated } of statements) {
      await syncProofs(member, [
        proofOf({
          ...stated,
          id: `${subscription}-${charge}`,
          subscriptionId: account + subscription,
          period: 'month',
          purchasedAt: daysFromNow(charge - 30),
        }),
      ]);
    }
    const { plan, state, date } = (await member.get('/v1/billing')).data;
    return { plan, state, date };
  }

  await fc.assert(
    fc.asyncProperty(twoOrders, async ([inOrder, shuffled]) => {
      expect(await standingAfter(shuffled)).toEqual(await standingAfter(inOrder));
    }),
    { numRuns: 25 },
  );
});
