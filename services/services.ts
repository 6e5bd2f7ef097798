import type { ComponentType } from 'react';
import type { DateTimeInputProps } from '@/services/DateTimeInput';
import type { Secrets } from '@/services/secrets';
import type { ProviderSignIn } from '@/services/signIn';
import type { Services as Devices } from '@/wiring/devices/services';
import type { Services as Logging } from '@/wiring/logging/services';
import type { Billing } from '@/services/billing';
import type { Services as Video } from '@/wiring/video/services';
import type { Services as Trends } from '@/wiring/trends/services';
import type { ShareDownload } from '@/services/download';

/** What an entry point hands to the app. */
export interface Services extends Logging, Devices, Video, Trends {
  apiUrl: string;
  now: () => Date;
  /** The phone's own time zone, which the member's may differ from. */
  phoneZone: () => string;
  secrets: Secrets;
  shareDownload: ShareDownload;
  /** Null where there is no store adapter. */
  billing: Billing | null;
  signInWithProvider: ProviderSignIn;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
