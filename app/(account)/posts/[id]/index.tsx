import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePost } from '@/api/circles';
import { Thread } from '@/components/circles/Thread';
import { LoadedScreen } from '@/components/ui/LoadedScreen';

export default function PostRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title="Post" query={usePost(id)}>
      {(post) => <Thread post={post} />}
    </LoadedScreen>
  );
}
