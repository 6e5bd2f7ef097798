import { z } from 'zod';
import { requiredText } from '@/core/text';

export const newPostSchema = z.object({
  /** Chosen by the sender, so that a retry posts once. */
  id: z.guid().toLowerCase().optional(),
  text: requiredText(5000, 'Write something first.'),
});
export type NewPost = z.infer<typeof newPostSchema>;

/** A comment is a post with a parent. */
export const postSchema = z.object({
  id: z.string(),
  circleId: z.string(),
  parentId: z.string().nullable(),
  authorName: z.string(),
  isMine: z.boolean(),
  text: z.string(),
  createdAt: z.string(),
  hidden: z.boolean(),
  commentCount: z.number(),
});
export type Post = z.infer<typeof postSchema>;
