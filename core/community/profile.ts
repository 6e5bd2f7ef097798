import { z } from 'zod';
import { requiredText } from '@/core/text';

export const communityNameSchema = requiredText(30, 'Enter a name.')
  .overwrite((name) => name.normalize('NFKC').replace(/\s+/g, ' '))
  .regex(
    /^\p{L}[\p{L}\p{M}\p{N} .'’_-]+$/u,
    'Start with a letter, and use two or more letters or digits.',
  );

export const communityProfileSchema = z.object({
  name: z.string(),
  /** True until the member chooses a name. */
  isAlias: z.boolean(),
  hasAcceptedTerms: z.boolean(),
  mutedUntil: z.string().nullable(),
  unreadNotices: z.number(),
});
export type CommunityProfile = z.infer<typeof communityProfileSchema>;
