import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { COMMUNITY_KEY, MODERATION_KEY } from '@/api/community';
import { usePages, useRead, useWrite, type Pages, type Write } from '@/api/requests';
import type { Block, Circle, CircleDetails } from '@/core/circles/circle';
import type { NewPost, Post } from '@/core/circles/post';

const CIRCLES_KEY = [...COMMUNITY_KEY, 'circles'];
const FEEDS_KEY = [...COMMUNITY_KEY, 'feeds'];
const BLOCKS_KEY = [...COMMUNITY_KEY, 'blocks'];

function threadKey(postId: string | null): QueryKey {
  return [...COMMUNITY_KEY, 'threads', postId];
}

export function useCircles(): UseQueryResult<{ circles: Circle[] }> {
  return useRead(CIRCLES_KEY, '/v1/circles');
}

export function useCircle(id: string): UseQueryResult<Circle> {
  return useRead(CIRCLES_KEY, `/v1/circles/${id}`);
}

export function useJoinCircle(id: string): Write {
  return useWrite([CIRCLES_KEY], (http) => http.post(`/v1/circles/${id}/join`, {}));
}

export function useLeaveCircle(id: string): Write {
  return useWrite([CIRCLES_KEY], (http) => http.post(`/v1/circles/${id}/leave`, {}));
}

export function useSaveCircle(id?: string): Write<CircleDetails> {
  return useWrite([CIRCLES_KEY], (http, details: CircleDetails) =>
    id ? http.put(`/v1/circles/${id}`, details) : http.post('/v1/circles', details),
  );
}

export function useFeed(circleId: string): Pages<Post> {
  return usePages(FEEDS_KEY, `/v1/circles/${circleId}/posts`, 'posts');
}

export function usePost(id: string): UseQueryResult<Post> {
  return useRead(threadKey(id), `/v1/posts/${id}`);
}

export function useComments(postId: string): Pages<Post> {
  return usePages(threadKey(postId), `/v1/posts/${postId}/comments`, 'posts');
}

export function useAddPost(circleId: string): Write<NewPost> {
  return useWrite([COMMUNITY_KEY], (http, post: NewPost) =>
    http.post(`/v1/circles/${circleId}/posts`, post),
  );
}

export function useAddComment(postId: string): Write<NewPost> {
  return useWrite([COMMUNITY_KEY], (http, comment: NewPost) =>
    http.post(`/v1/posts/${postId}/comments`, comment),
  );
}

export function useDeletePost({ id, parentId }: Post): Write {
  return useWrite([FEEDS_KEY, MODERATION_KEY, threadKey(parentId)], (http) =>
    http.delete(`/v1/posts/${id}`),
  );
}

export function useBlockAuthor({ id, parentId }: Post): Write {
  return useWrite([FEEDS_KEY, BLOCKS_KEY, threadKey(parentId)], (http) =>
    http.post(`/v1/posts/${id}/block`, {}),
  );
}

export function useBlocks(): UseQueryResult<{ blocks: Block[] }> {
  return useRead(BLOCKS_KEY, '/v1/blocks');
}

export function useUnblock(): Write<string> {
  return useWrite([COMMUNITY_KEY], (http, id: string) => http.delete(`/v1/blocks/${id}`));
}
