import { consultSchema, type Consult } from '@/core/consults/consult';
import type { ShelfSpec } from '@/storage/accountStorage';

export const CONSULTS: ShelfSpec<Consult> = {
  name: 'consults',
  holds: 'copies',
  schema: consultSchema,
};
