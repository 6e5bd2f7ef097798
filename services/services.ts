import type { ComponentType } from 'react';
import type { Billing } from '@/services/billing';
import type { Calling } from '@/services/calling';
import type { DateTimeInputProps } from '@/services/DateTimeInput';
import type { ShareDownload } from '@/services/download';
import type { HealthSource } from '@/services/health/healthSource';
import type { MediaFolder } from '@/services/mediaFiles';
import type { SharePdf } from '@/services/pdf';
import type { PickFile } from '@/services/pickFile';
import type { Push } from '@/services/push';
import type { StartRecording } from '@/services/recorder';
import type { Secrets } from '@/services/secrets';
import type { ProviderSignIn } from '@/services/signIn';

/** What an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  now: () => Date;
  /** The phone's own time zone, which the member's may differ from. */
  phoneZone: () => string;
  signInWithProvider: ProviderSignIn;
  secrets: Secrets;
  /** Null where there is no store adapter. */
  billing: Billing | null;
  push: Push;
  healthSource: HealthSource;
  calling: Calling;
  startRecording: StartRecording;
  mediaFolderOf: (userId: string) => MediaFolder;
  emptyCache: () => Promise<void>;
  pickFile: PickFile;
  shareDownload: ShareDownload;
  sharePdf: SharePdf;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
