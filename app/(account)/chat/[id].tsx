import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useConversations } from '@/api/chat';
import { CoachChat } from '@/components/chat/CoachChat';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';

/** `id` is the other person's. */
export default function ChatRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refetch, isFetching } = useConversations();
  const conversation = data?.find(({ otherId }) => otherId === id);
  if (conversation) return <CoachChat key={conversation.id} conversation={conversation} />;

  // The phone's copy of the list may be older than the assignment.
  const isKnownMissing = !isFetching && !error;
  return (
    <Screen title="Chat">
      <Loaded query={{ data: isKnownMissing ? data : undefined, error, refetch }}>
        {() => (
          <EmptyState
            icon="chatbubbles-outline"
            tone="neutral"
            title="This chat is not available"
            text="Chats are between a member and their coach. Yours are on the Coach tab."
          />
        )}
      </Loaded>
    </Screen>
  );
}
