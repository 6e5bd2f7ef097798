import type { Generated } from 'kysely';
import type { HealthPlatform } from '@/core/devices/link';

export interface DeviceTables {
  deviceLinks: {
    userId: string;
    id: Generated<string>;
    platform: HealthPlatform;
    connected: boolean;
    lastSyncAt: string | null;
  };
}
