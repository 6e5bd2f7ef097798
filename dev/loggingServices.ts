/* eslint-disable @typescript-eslint/no-require-imports -- These throw when loaded in Expo Go. */
import { isDevelopmentBuild, isPreview } from '@/dev/platform';
import { storedMediaFolderOf } from '@/dev/standIns/mediaFiles';
import { createTickingPush } from '@/dev/standIns/push';
import { startSilentRecording } from '@/dev/standIns/recorder';
import { mediaFolderOf } from '@/services/mediaFiles';
import type { Services } from '@/services/services';

export const loggingServices: Pick<Services, 'push' | 'mediaFolderOf' | 'startRecording'> = {
  mediaFolderOf: isPreview ? storedMediaFolderOf : mediaFolderOf,
  push: isDevelopmentBuild ? require('@/services/push').localPush : createTickingPush(),
  startRecording: isDevelopmentBuild
    ? require('@/services/recorder').startRecording
    : startSilentRecording,
};
