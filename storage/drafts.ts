import { captureSchema, type Capture } from '@/core/drafts/capture';
import type { ShelfSpec } from '@/storage/accountStorage';

export const CAPTURES: ShelfSpec<Capture> = {
  name: 'captures',
  holds: 'unsent',
  schema: captureSchema,
};
