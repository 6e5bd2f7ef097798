import { z } from 'zod';

export const PODIUM_PLACES = 3;

export const boardRowSchema = z.object({
  /** Names the row, in this challenge only. */
  id: z.string(),
  rank: z.number(),
  name: z.string(),
  total: z.number(),
  isMe: z.boolean(),
});
export type BoardRow = z.infer<typeof boardRowSchema>;

export const leaderboardSchema = z.object({
  top: z.array(boardRowSchema),
  me: z.object({ rank: z.number(), total: z.number() }).nullable(),
  /** My row between its neighbours. */
  around: z.array(boardRowSchema),
  /** What I lack to draw level with the next place. Null in first place. */
  gap: z.number().nullable(),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;

/** How many rows come before a given one: with a higher total, and with the same. */
export interface RowsBefore {
  higher: number;
  tied: number;
}

/** Ranks a run of consecutive rows. Equal totals share a rank and leave a gap: 1, 2, 2, 4. */
export function withRanks<Row extends { total: number }>(
  rows: Row[],
  { higher, tied }: RowsBefore,
): (Row & { rank: number })[] {
  let rank = higher + 1;
  return rows.map((row, index) => {
    const above = rows[index - 1];
    if (above && above.total > row.total) rank = higher + tied + index + 1;
    return { ...row, rank };
  });
}
