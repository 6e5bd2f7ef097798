import { z } from 'zod';
import { kindProgressSchema, type KindProgress } from '@/core/devices/progress';
import type { ShelfSpec } from '@/storage/accountStorage';

const phoneLinkSchema = z.object({
  id: z.literal('link'),
  /** The server's link that the cursors belong to. */
  linkId: z.string(),
  connected: z.boolean(),
  /** The time of the newest reading checked for an alert, so that none alerts twice. */
  checkedUpTo: z.string().optional(),
});
export type PhoneLink = z.infer<typeof phoneLinkSchema>;

// Both mark what is still to be sent, so they outlast a sign-out and the member connects only once.
export const PHONE_LINK: ShelfSpec<PhoneLink> = {
  name: 'deviceLink',
  holds: 'unsent',
  schema: phoneLinkSchema,
};
export const SYNC_PROGRESS: ShelfSpec<KindProgress> = {
  name: 'deviceCursors',
  holds: 'unsent',
  schema: kindProgressSchema,
};
