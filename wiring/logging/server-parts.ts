import type { ServerParts } from '@/wiring/logging/server-types';

export function devServerParts(): ServerParts {
  return {};
}
export function testServerParts() {
  return {};
}
