import { z } from 'zod';

export const deletionSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .pipe(z.literal('DELETE', 'Type DELETE, in capitals, to confirm.')),
});
