import { emptyHealthSource } from '@/dev/standIns/healthSource';

/** Fresh stand-ins for one test's phone. */
export function testServices() {
  return { healthSource: emptyHealthSource(), pickFile: async () => null };
}
