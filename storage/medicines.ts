import { medicationSchema, type Medication } from '@/core/medicines/medication';
import type { ShelfSpec } from '@/storage/accountStorage';

export const MEDICATIONS: ShelfSpec<Medication> = {
  name: 'medications',
  holds: 'copies',
  schema: medicationSchema,
};
