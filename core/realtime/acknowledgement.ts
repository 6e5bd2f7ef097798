import { z } from 'zod';

export const refusalSchema = z.object({
  status: z.number(),
  code: z.string(),
  message: z.string(),
});
export type RefusalReply = z.infer<typeof refusalSchema>;

/** How the server answers every socket event. */
export type Acknowledgement<Reply> = { reply: Reply } | { refusal: RefusalReply };
