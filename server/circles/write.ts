import type { NewPost, Post } from '@/core/circles/post';
import { formatDeadline } from '@/core/community/deadline';
import { HOUR_MS, shiftInstant } from '@/core/time';
import type { UserRow } from '@/server/accounts/tables';
import { lockUser } from '@/server/accounts/users';
import { enterCircle, refuseIfArchived } from '@/server/circles/circles';
import { readPost } from '@/server/circles/read';
import { ensureProfile } from '@/server/community/profiles';
import { hasFilteredWord } from '@/server/community/wordFilter';
import type { Db } from '@/server/database/connect';
import { notFound, Refusal } from '@/server/http/refusal';
import { addReport, caseOfPost, refreshCase } from '@/server/moderation/cases';
import { muteEndOf } from '@/server/moderation/decisions';

const POSTS_PER_HOUR = 120;

async function checkMayPost(trx: Db, author: UserRow, now: Date): Promise<void> {
  const { termsAcceptedAt } = await ensureProfile(trx, author.id);
  if (!termsAcceptedAt) {
    throw new Refusal(403, 'terms_required', 'Accept the community terms before you post.');
  }

  const mutedUntil = await muteEndOf(trx, author.id, now);
  if (mutedUntil) {
    const end = formatDeadline(mutedUntil, author.timezone);
    throw new Refusal(403, 'muted', `You cannot post or comment until ${end}.`);
  }

  const recent = await trx
    .selectFrom('posts')
    .select('createdAt')
    .where('authorId', '=', author.id)
    .where('createdAt', '>', shiftInstant(now, -HOUR_MS))
    .execute();
  if (recent.length >= POSTS_PER_HOUR) {
    throw new Refusal(
      429,
      'too_many_posts',
      `You can post ${POSTS_PER_HOUR} times an hour. Please try again later.`,
    );
  }
}

/** The post that an earlier try made, if its answer was lost on the way. */
async function findEarlierTry(
  trx: Db,
  author: UserRow,
  { id, text }: NewPost,
): Promise<Post | undefined> {
  const earlier =
    id && (await trx.selectFrom('posts').selectAll().where('id', '=', id).executeTakeFirst());
  if (!earlier) return undefined;
  if (earlier.authorId !== author.id || earlier.text !== text) {
    throw new Refusal(
      409,
      'already_posted',
      'Your earlier wording was posted after all. Send again to post this one too.',
    );
  }
  return readPost(trx, author, earlier.id);
}

export function addPost(
  db: Db,
  author: UserRow,
  sent: NewPost & { circleId: string; parentId?: string },
  now: Date,
): Promise<Post> {
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, author.id);
    const circle = await enterCircle(trx, author, sent.circleId);
    const earlier = await findEarlierTry(trx, author, sent);
    if (earlier) return earlier;

    refuseIfArchived(circle);
    await checkMayPost(trx, author, now);
    const post = await trx
      .insertInto('posts')
      .values({ ...sent, authorId: author.id, createdAt: now.toISOString() })
      .returningAll()
      .executeTakeFirstOrThrow();
    if (hasFilteredWord(post.text)) {
      const { id: caseId } = await caseOfPost(trx, post);
      await addReport(trx, { caseId, reason: 'word-filter' }, now);
    }
    return readPost(trx, author, post.id);
  });
}

/** Threads are one level deep: an answer to a comment goes under the same post. */
export async function addComment(
  db: Db,
  author: UserRow,
  postId: string,
  sent: NewPost,
  now: Date,
): Promise<Post> {
  const { id, parentId, circleId } = await readPost(db, author, postId);
  return addPost(db, author, { ...sent, circleId, parentId: parentId ?? id }, now);
}

/** The text is erased at once. If it was reported, its case has a copy until it is decided. */
export async function deletePost(db: Db, authorId: string, id: string, now: Date): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await lockUser(trx, authorId);
    await trx
      .updateTable('posts')
      .set({ deletedAt: now.toISOString(), text: '' })
      .where('id', '=', id)
      .where('authorId', '=', authorId)
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound('post'));
    const itsCase = await trx
      .selectFrom('cases')
      .select('id')
      .where('postId', '=', id)
      .executeTakeFirst();
    if (itsCase) await refreshCase(trx, itsCase.id);
  });
}
