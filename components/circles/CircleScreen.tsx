import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFeed, useJoinCircle, useLeaveCircle } from '@/api/circles';
import { useMe } from '@/api/me';
import { PostCard } from '@/components/circles/PostCard';
import { UnlessMuted } from '@/components/circles/UnlessMuted';
import { JoinButton } from '@/components/community/JoinButton';
import { AskFirst } from '@/components/ui/AskFirst';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/layout';
import { Notice, OfflineNotice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import type { Circle } from '@/core/circles/circle';
import { plural } from '@/core/wording';

function Invitation({ id, title, topic, members }: Circle): ReactNode {
  return (
    <Screen title="Circle" footer={<JoinButton label="Join circle" join={useJoinCircle(id)} />}>
      <Card>
        <Column gap="sm" isCentered>
          <Avatar name={title} size={sizes.emblem} />
          <Text variant="heading" isCentered>
            {title}
          </Text>
          <Text isCentered>{topic}</Text>
          <Text variant="small" tone="neutral">
            {plural(members, 'member')}
          </Text>
        </Column>
      </Card>
      <Notice
        tone="neutral"
        icon="lock-closed-outline"
        text="Only members and moderators can read this circle. Other members never see your real name or your logs."
      />
    </Screen>
  );
}

function LeaveCircle({ id }: { id: string }): ReactNode {
  return (
    <AskFirst
      title="Leave this circle?"
      text="Your posts stay, unless you delete them first."
      confirmLabel="Leave"
      write={useLeaveCircle(id)}
    >
      {(ask) => (
        <Button
          label="Leave"
          name="Leave circle"
          variant="plain"
          tone="neutral"
          isSmall
          onPress={ask}
        />
      )}
    </AskFirst>
  );
}

function Feed({ id, title, topic, members, isMember, archived }: Circle): ReactNode {
  const feed = useFeed(id);
  const footer = archived ? (
    <Notice
      tone="neutral"
      icon="archive-outline"
      text="This circle is archived. You can read it, but not post."
    />
  ) : (
    <UnlessMuted>
      <Button
        label="Write a post"
        icon="create-outline"
        onPress={() => router.push(`/circles/${id}/new`)}
      />
    </UnlessMuted>
  );
  const header = (
    <Column gap="sm">
      <OfflineNotice text="Newer posts will load when you are back online." />
      <Text variant="small" tone="neutral">
        {topic}
      </Text>
    </Column>
  );

  return (
    <Screen
      title={title}
      subtitle={plural(members, 'member')}
      accessory={isMember && <LeaveCircle id={id} />}
      footer={footer}
      scrolls={false}
    >
      <PagedList
        pages={feed}
        items={feed.data ?? []}
        keyOf={(post) => post.id}
        renderItem={(post) => <PostCard post={post} isPreview />}
        header={header}
        empty={{
          icon: 'chatbubbles-outline',
          title: 'No posts yet',
          text: 'Say hello, or ask what is on your mind.',
        }}
      />
    </Screen>
  );
}

export function CircleScreen({ circle }: { circle: Circle }): ReactNode {
  const isAdmin = useMe().role === 'admin';
  return circle.isMember || isAdmin ? <Feed {...circle} /> : <Invitation {...circle} />;
}
