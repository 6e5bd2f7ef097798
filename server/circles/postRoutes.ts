import { z } from 'zod';
import { blockSchema } from '@/core/circles/circle';
import { newPostSchema, postSchema } from '@/core/circles/post';
import { blockAuthor, listBlocks, unblock } from '@/server/circles/blocks';
import { listComments, listFeed, readPost } from '@/server/circles/read';
import { addComment, addPost, deletePost } from '@/server/circles/write';
import { doneSchema, idParamsSchema as params, type Api } from '@/server/http/api';
import { nextSchema, pageQuerySchema as querystring } from '@/server/http/paging';
import type { ServerServices } from '@/server/services';

const one = { 200: postSchema };
const page = { 200: z.object({ posts: z.array(postSchema), next: nextSchema }) };
const done = { 200: doneSchema };

export function postRoutes(api: Api, { db, now }: ServerServices): void {
  api.get('/v1/circles/:id/posts', {
    schema: { summary: 'A circle’s feed, newest first', params, querystring, response: page },
    handler: async ({ user, params, query }) => {
      const { rows, next } = await listFeed(db, user, params.id, query);
      return { posts: rows, next };
    },
  });

  api.post('/v1/circles/:id/posts', {
    schema: { summary: 'Post in a circle', params, body: newPostSchema, response: one },
    handler: ({ user, params, body }) => addPost(db, user, { ...body, circleId: params.id }, now()),
  });

  api.get('/v1/posts/:id', {
    schema: { summary: 'One post or comment', params, response: one },
    handler: ({ user, params }) => readPost(db, user, params.id),
  });

  api.delete('/v1/posts/:id', {
    schema: { summary: 'Delete my own post or comment', params, response: done },
    handler: async ({ user, params }) => {
      await deletePost(db, user.id, params.id, now());
      return {};
    },
  });

  api.get('/v1/posts/:id/comments', {
    schema: { summary: 'A post’s comments, oldest first', params, querystring, response: page },
    handler: async ({ user, params, query }) => {
      const { rows, next } = await listComments(db, user, params.id, query);
      return { posts: rows, next };
    },
  });

  api.post('/v1/posts/:id/comments', {
    schema: { summary: 'Comment on a post', params, body: newPostSchema, response: one },
    handler: ({ user, params, body }) => addComment(db, user, params.id, body, now()),
  });

  api.post('/v1/posts/:id/block', {
    schema: { summary: 'Block the author of a post or comment', params, response: done },
    handler: async ({ user, params }) => {
      await blockAuthor(db, user, params.id);
      return {};
    },
  });

  api.get('/v1/blocks', {
    schema: {
      summary: 'The members whom I have blocked',
      response: { 200: z.object({ blocks: z.array(blockSchema) }) },
    },
    handler: async ({ user }) => ({ blocks: await listBlocks(db, user.id) }),
  });

  api.delete('/v1/blocks/:id', {
    schema: { summary: 'Unblock a member', params, response: done },
    handler: async ({ user, params }) => {
      await unblock(db, user.id, params.id);
      return {};
    },
  });
}
