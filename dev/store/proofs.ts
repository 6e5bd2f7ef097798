import { sha256 } from 'js-sha256';
import { purchaseSchema, type Purchase } from '@/core/billing/purchase';
import type { PurchaseVerifier } from '@/server/billing/verifier';

/** No secret: production has no verifier that trusts it. */
const FAKE_STORE_KEY = 'evenkeel-fake-store';

function sign(statement: string): string {
  return `${sha256.hmac(FAKE_STORE_KEY, statement)}.${statement}`;
}

export function proofOf(purchase: Purchase): string {
  return sign(JSON.stringify(purchase));
}

export const fakeVerifier: PurchaseVerifier = {
  async verify(proof) {
    const statement = proof.slice(proof.indexOf('.') + 1);
    return sign(statement) === proof ? purchaseSchema.parse(JSON.parse(statement)) : null;
  },
};
