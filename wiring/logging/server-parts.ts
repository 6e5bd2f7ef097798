import { devAi } from '@/dev/ai';
import { createFakeAi } from '@/test/support/fakeAi';
import type { ServerParts } from '@/wiring/logging/server-types';

export function devServerParts(): ServerParts {
  return { ai: devAi() };
}
export function testServerParts() {
  return { ai: createFakeAi() };
}
