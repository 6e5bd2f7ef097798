import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAddComment, usePost } from '@/api/circles';
import { PostForm } from '@/components/circles/PostForm';
import { Quote } from '@/components/community/Quote';

export default function NewCommentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const post = usePost(id).data;
  return (
    <PostForm subject="comment" add={useAddComment(id)}>
      {post && <Quote source={post.authorName} text={post.text} lines={3} />}
    </PostForm>
  );
}
