import type { z } from 'zod';
import { userSchema } from '@/core/accounts/user';

/** What an admin sees of someone: enough to tell namesakes apart, and no health data. */
export const listedPersonSchema = userSchema.pick({ id: true, name: true, role: true, plan: true });
export type ListedPerson = z.infer<typeof listedPersonSchema>;

/** Short enough for a member to read out to their clinic. */
export function accountCode(userId: string): string {
  return userId.slice(0, 8).toUpperCase();
}
