import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Post } from '@/core/circles/post';
import type { UserRow } from '@/server/accounts/tables';
import { enterCircle } from '@/server/circles/circles';
import type { PostRow } from '@/server/circles/tables';
import type { Db } from '@/server/database/connect';
import type { Tables } from '@/server/database/tables';
import { toPage, type Cursor, type Page, type PageQuery } from '@/server/http/paging';
import { notFound } from '@/server/http/refusal';

/** The author's id is for the server's own use. A reply's schema leaves it out. */
type SeenPost = Post & PostRow;

/** Who may be served a post's text. Its columns are those of the nearest `posts` in the query. */
function visibleTo({ id, role }: UserRow): RawBuilder<boolean> {
  const wanted = sql<boolean>`deleted_at is null and author_id not in (select blocked_id from blocks where blocker_id = ${id})`;
  if (role === 'admin') return wanted;
  return sql<boolean>`${wanted}
    and author_id not in (select blocker_id from blocks where blocked_id = ${id})
    and (not hidden or author_id = ${id})`;
}

/** Every read of posts for a member starts here, so none can forget blocks or hiding. */
function postsSeenBy(db: Db, user: UserRow): SelectQueryBuilder<Tables, 'posts', SeenPost> {
  return db
    .selectFrom('posts')
    .selectAll()
    .select([
      sql<string>`(select name from community_profiles where user_id = author_id)`.as('authorName'),
      sql<boolean>`author_id = ${user.id}`.as('isMine'),
      sql<number>`(select count(*) from posts as comments where comments.parent_id = posts.id and ${visibleTo(user)})`.as(
        'commentCount',
      ),
    ])
    .where(visibleTo(user));
}

function placeOf({ createdAt, id }: Post): Cursor {
  return { at: createdAt, id };
}

/** A comment can be read only by those who may read the post above it. */
export async function readPost(db: Db, user: UserRow, id: string): Promise<SeenPost> {
  const post = await postsSeenBy(db, user)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('post'));
  if (post.parentId) await readPost(db, user, post.parentId);
  else await enterCircle(db, user, post.circleId);
  return post;
}

/** Newest first. A hidden post is in nobody's feed. */
export async function listFeed(
  db: Db,
  user: UserRow,
  circleId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Post>> {
  await enterCircle(db, user, circleId);
  let posts = postsSeenBy(db, user)
    .where('circleId', '=', circleId)
    .where(sql<boolean>`parent_id is null and not hidden`);
  if (cursor) posts = posts.where(sql<boolean>`(created_at, id) < (${cursor.at}, ${cursor.id})`);
  const rows = await posts
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, placeOf);
}

/** Oldest first. */
export async function listComments(
  db: Db,
  user: UserRow,
  postId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Post>> {
  await readPost(db, user, postId);
  let comments = postsSeenBy(db, user).where('parentId', '=', postId);
  if (cursor) {
    comments = comments.where(sql<boolean>`(created_at, id) > (${cursor.at}, ${cursor.id})`);
  }
  const rows = await comments
    .orderBy('createdAt')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, placeOf);
}
