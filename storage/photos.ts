import { z } from 'zod';
import type { ShelfSpec } from '@/storage/accountStorage';

const photoChangeSchema = z.object({ id: z.string(), action: z.enum(['upload', 'delete']) });
export type PhotoChange = z.infer<typeof photoChangeSchema>;

export const PHOTO_OUTBOX: ShelfSpec<PhotoChange> = {
  name: 'photos',
  holds: 'unsent',
  schema: photoChangeSchema,
};
