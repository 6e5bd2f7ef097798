import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAddPost } from '@/api/circles';
import { Composer } from '@/components/circles/Composer';

export default function NewPostRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Composer subject="post" add={useAddPost(id)} />;
}
