import type { MediaFolder } from '@/services/mediaFiles';
import type { Push } from '@/services/push';
import type { StartRecording } from '@/services/recorder';

export interface Services {
  push: Push;
  mediaFolderOf: (userId: string) => MediaFolder;
  startRecording: StartRecording;
}
