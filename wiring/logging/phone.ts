import { mediaFolderOf } from '@/services/mediaFiles';
import { localPush } from '@/services/push';
import { startRecording } from '@/services/recorder';
import type { Services } from '@/wiring/logging/services';

export const services: Services = { push: localPush, mediaFolderOf, startRecording };
