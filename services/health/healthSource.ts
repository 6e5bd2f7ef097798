import type { HealthPlatform } from '@/core/devices/link';
import type { Access, HealthKind, RecordPage } from '@/core/devices/records';

export interface HealthSource {
  platform: HealthPlatform;
  /** Asks the member for access. */
  connect: () => Promise<Access>;
  /**
   * What has changed since a cursor that an earlier page of this kind gave, or with null, the last
   * 90 days. Throws `KindRefused` where the platform tells of a refusal.
   */
  read: (since: string | null, kind: HealthKind) => Promise<RecordPage>;
  disconnect: () => Promise<void>;
  /** Opens the place where the member grants access, or installs the platform. */
  openSettings: () => Promise<void>;
}
