import { z } from 'zod';

export const platformSchema = z.enum(['appleHealth', 'healthConnect']);
export type HealthPlatform = z.infer<typeof platformSchema>;

export const PLATFORM_NAMES: Record<HealthPlatform, string> = {
  appleHealth: 'Apple Health',
  healthConnect: 'Health Connect',
};

export const deviceLinkSchema = z.object({
  id: z.string().describe('Changes when synced entries are removed, which voids every cursor'),
  platform: platformSchema,
  connected: z.boolean(),
  lastSyncAt: z.string().nullable(),
});
export type DeviceLink = z.infer<typeof deviceLinkSchema>;
