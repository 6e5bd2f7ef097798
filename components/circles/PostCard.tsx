import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Byline } from '@/components/circles/Byline';
import { PostMenu, type PostMenuProps } from '@/components/circles/PostMenu';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { sizes, space } from '@/constants/theme';
import { useNow } from '@/context/clock';
import type { Post } from '@/core/circles/post';
import { describeAge, plural } from '@/core/wording';

const PREVIEW_LINES = 8;

function Preview({ id, text, commentCount }: Post): ReactNode {
  return (
    <Tappable onPress={() => router.push(`/posts/${id}`)} style={styles.preview}>
      <Text numberOfLines={PREVIEW_LINES}>{text}</Text>
      <Row gap="xs">
        <Icon name="chatbubble-outline" tone="accent" size={sizes.smallIcon} />
        <Text variant="label" tone="accent">
          {commentCount === 0 ? 'Add a comment' : plural(commentCount, 'comment')}
        </Text>
      </Row>
    </Tappable>
  );
}

/** In a feed it is a preview, which opens the thread. */
export function PostCard({
  post,
  onGone,
  isPreview,
}: PostMenuProps & { isPreview?: boolean }): ReactNode {
  const age = describeAge(post.createdAt, useNow());
  return (
    <Card style={post.parentId !== null && styles.comment}>
      <Byline name={post.authorName} detail={post.isMine ? `You · ${age}` : age}>
        <View style={styles.menu}>
          <PostMenu post={post} onGone={onGone} />
        </View>
      </Byline>
      {post.hidden && (
        <Notice
          tone="warning"
          icon="eye-off-outline"
          text="Hidden. Only its author and moderators can see this."
        />
      )}
      {isPreview ? <Preview {...post} /> : <Text selectable>{post.text}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.sm + space.xs },
  menu: { marginRight: -space.sm },
  comment: { marginLeft: space.lg },
});
