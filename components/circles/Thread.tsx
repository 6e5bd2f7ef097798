import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCircle, useComments } from '@/api/circles';
import { PostCard } from '@/components/circles/PostCard';
import { UnlessMuted } from '@/components/circles/UnlessMuted';
import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import type { Post } from '@/core/circles/post';

export function Thread({ post }: { post: Post }): ReactNode {
  const circle = useCircle(post.circleId).data;
  const comments = useComments(post.id);
  const footer = !post.hidden && !circle?.archived && (
    <UnlessMuted>
      <Button
        label="Write a comment"
        icon="chatbubble-outline"
        onPress={() => router.push(`/posts/${post.id}/new`)}
      />
    </UnlessMuted>
  );
  return (
    <Screen title="Post" subtitle={circle?.title} footer={footer} scrolls={false}>
      <PagedList
        pages={comments}
        items={comments.data ?? []}
        keyOf={({ id }) => id}
        renderItem={(comment) => <PostCard post={comment} />}
        header={<PostCard post={post} onGone={goBack} />}
        empty={{
          icon: 'chatbubble-outline',
          title: 'No comments yet',
          text: 'A kind word goes a long way.',
        }}
      />
    </Screen>
  );
}
