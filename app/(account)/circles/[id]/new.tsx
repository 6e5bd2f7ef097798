import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAddPost } from '@/api/circles';
import { PostForm } from '@/components/circles/PostForm';

export default function NewPostRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PostForm subject="post" add={useAddPost(id)} />;
}
