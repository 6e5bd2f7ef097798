import { z } from 'zod';
import { requiredText } from '@/core/text';

export const circleDetailsSchema = z.object({
  title: requiredText(80, 'Give the circle a title.'),
  topic: requiredText(300, 'Say what the circle is about.'),
  /** Its members can still read it, but nobody can join or post. */
  archived: z.boolean().default(false),
});
export type CircleDetails = z.infer<typeof circleDetailsSchema>;

export const circleSchema = circleDetailsSchema.extend({
  id: z.string(),
  members: z.number(),
  isMember: z.boolean(),
});
export type Circle = z.infer<typeof circleSchema>;

export const blockSchema = z.object({ id: z.string(), name: z.string() });
export type Block = z.infer<typeof blockSchema>;
