import { storedMediaFolderOf } from '@/dev/standIns/mediaFiles';
import { createFakePush } from '@/dev/standIns/push';
import { startSilentRecording } from '@/dev/standIns/recorder';

/** Fresh stand-ins for one test's phone. */
export function testServices() {
  return {
    push: createFakePush(),
    mediaFolderOf: storedMediaFolderOf,
    startRecording: startSilentRecording,
  };
}
