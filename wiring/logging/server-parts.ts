import { devAi } from '@/dev/ai';
import { directCalls } from '@/dev/standIns/relay';
import { createFakeAi } from '@/test/support/fakeAi';

export function devServerParts() {
  return { ai: devAi(), relay: directCalls };
}
export function testServerParts() {
  return { ai: createFakeAi(), relay: directCalls };
}
