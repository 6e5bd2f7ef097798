/* eslint-disable @typescript-eslint/no-require-imports -- It throws when loaded in Expo Go or a browser. */
import { isDevelopmentBuild, isPreview } from '@/dev/platform';
import { browserCalling, expoGoCalling } from '@/dev/standIns/calling';
import type { Calling } from '@/services/calling';

export function devCalling(): Calling {
  if (isDevelopmentBuild) return require('@/services/calling').phoneCalling;
  return isPreview ? browserCalling : expoGoCalling;
}
