/**
 * What any store adapter must do. `createSandbox` gives, for a new store account:
 * `billing`, `verifier`, and `store`, whose methods make things happen at the store.
 */
export function describeBillingContract(name, createSandbox) {
  describe(`${name} keeps the billing contract`, () => {
    let billing, verifier, store, monthly, yearly;

    beforeEach(async () => {
      ({ billing, verifier, store } = await createSandbox());
      const plans = await billing.getPlans();
      monthly = plans.find(({ period }) => period === 'month');
      yearly = plans.find(({ period }) => period === 'year');
    });

    const buy = async (plan) => verifier.verify((await billing.purchase(plan.id)).proof);
    const verifyAll = (proofs) => Promise.all(proofs.map((proof) => verifier.verify(proof)));
    const listed = async () => verifyAll(await billing.entitlement());

    test('each plan has a price to show', () => {
      expect([monthly.price, yearly.price]).toEqual([
        expect.stringMatching(/\d/),
        expect.stringMatching(/\d/),
      ]);
    });

    test('a purchase gives the proof of an active charge', async () => {
      expect(await buy(monthly)).toMatchObject({ status: 'active', period: 'month' });
    });

    test.each(['cancelled', 'failed'])(
      'a %s purchase resolves, and leaves no proof',
      async (outcome) => {
        store.setOutcome(outcome);

        expect(await billing.purchase(monthly.id)).toEqual({ outcome });
        expect(await listed()).toEqual([]);
      },
    );

    test('buying the running plan again makes no second charge', async () => {
      await buy(monthly);
      await buy(monthly);

      expect(await listed()).toHaveLength(1);
    });

    test('restore finds the purchase', async () => {
      const { id } = await buy(monthly);

      expect(await verifyAll(await billing.restore())).toMatchObject([{ id }]);
    });

    test('a pending purchase is active once it is approved', async () => {
      store.setOutcome('pending');
      expect((await billing.purchase(monthly.id)).outcome).toBe('pending');

      await store.approve();

      expect(await listed()).toMatchObject([{ status: 'active' }]);
    });

    test('a renewal is another charge of the same subscription, which ends later', async () => {
      const first = await buy(monthly);

      await store.renew();

      const renewal = (await listed()).find(({ id }) => id !== first.id);
      expect(renewal.subscriptionId).toBe(first.subscriptionId);
      expect(renewal.expiresAt > first.expiresAt).toBe(true);
    });

    test('a change of plan keeps the subscription', async () => {
      const { subscriptionId } = await buy(monthly);

      expect(await buy(yearly)).toMatchObject({ subscriptionId, period: 'year' });
    });

    test.each([
      ['cancel', 'cancelled'],
      ['failPayment', 'grace'],
      ['putOnHold', 'onHold'],
      ['lapse', 'expired'],
      ['refund', 'refunded'],
    ])('after %s, the charge is still listed, as %s', async (event, status) => {
      const { id } = await buy(monthly);

      await store[event]();

      expect(await listed()).toMatchObject([{ id, status }]);
    });

    test('an altered proof does not verify', async () => {
      const { proof } = await billing.purchase(monthly.id);

      expect(await verifier.verify(`${proof.slice(0, -8)}0${proof.slice(-8)}`)).toBeNull();
    });

    test('an unreachable store throws, rather than listing nothing', async () => {
      store.setReachable(false);

      await expect(billing.restore()).rejects.toThrow();
    });
  });
}
