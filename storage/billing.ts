import { z } from 'zod';
import type { ShelfSpec } from '@/storage/accountStorage';

const unreportedProofSchema = z.object({ id: z.string(), proof: z.string() });

export const UNREPORTED_PROOFS: ShelfSpec<z.infer<typeof unreportedProofSchema>> = {
  name: 'proofs',
  holds: 'unsent',
  schema: unreportedProofSchema,
};
