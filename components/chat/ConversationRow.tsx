import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { useIsConnected } from '@/api/socket';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { radii, sizes, space } from '@/constants/theme';
import { themedStyles } from '@/context/appearance';
import type { Conversation } from '@/core/chat/message';

interface ConversationRowProps {
  conversation: Conversation;
  /** Who they are, or when they wrote. */
  about: string;
}

export function ConversationRow({ conversation, about }: ConversationRowProps): ReactNode {
  const styles = useStyles();
  const { otherId, otherName, unread, lastText, lastSenderId } = conversation;
  const isOnline = useIsConnected() && conversation.isOnline;
  const sender = lastSenderId === useMe().id ? 'You: ' : '';
  return (
    <ListRow
      title={otherName}
      detail={isOnline ? `${about} · Online` : about}
      leading={
        <View>
          <Avatar name={otherName} />
          {isOnline && <View style={styles.online} />}
        </View>
      }
      trailing={unread > 0 ? <Tag label={`${unread} new`} tone="accent" /> : undefined}
      onPress={() => router.push(`/chat/${otherId}`)}
    >
      {lastText !== null && (
        <Text
          variant={unread > 0 ? 'label' : 'small'}
          tone={unread > 0 ? undefined : 'neutral'}
          numberOfLines={1}
        >
          {sender + (lastText || 'Photo')}
        </Text>
      )}
    </ListRow>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  online: {
    position: 'absolute',
    right: -space.xxs,
    bottom: -space.xxs,
    width: sizes.dot + space.xs,
    height: sizes.dot + space.xs,
    borderRadius: radii.pill,
    borderWidth: space.xxs,
    borderColor: colors.card,
    backgroundColor: tones.success.strong,
  },
}));
