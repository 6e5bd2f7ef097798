import { createFakeCalling } from '@/test/support/fakeCalling';

/** Fresh stand-ins for one test's phone. */
export function testServices() {
  return { calling: createFakeCalling() };
}
