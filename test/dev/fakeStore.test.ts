import { fakeVerifier } from '@/dev/store/proofs';
import { createTestStore } from '@/test/support/billing';
import { describeBillingContract } from '@/test/support/billingContract';

describeBillingContract('the fake store', () => {
  const store = createTestStore();
  return { billing: store, verifier: fakeVerifier, store };
});
