import { useState, type ReactNode } from 'react';
import { useConversations } from '@/api/chat';
import { ConversationRow } from '@/components/chat/ConversationRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Input } from '@/components/ui/Input';
import { Loaded } from '@/components/ui/Loaded';
import { OfflineNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/context/clock';
import type { Conversation } from '@/core/chat/message';
import { matchesName } from '@/core/coaches/nameSearch';
import { describeAge } from '@/core/wording';

const PAGE_SIZE = 20;

function Chats({ conversations }: { conversations: Conversation[] }): ReactNode {
  const now = useNow();
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(PAGE_SIZE);
  const found = conversations
    .filter(({ otherName }) => matchesName(otherName, search))
    .sort((a, b) => Math.sign(b.unread) - Math.sign(a.unread));
  return (
    <>
      <OfflineNotice text="New messages will not show until you reconnect." />
      {(conversations.length > PAGE_SIZE || search !== '') && (
        <Input
          label="Find a chat"
          value={search}
          onChangeText={setSearch}
          inputMode="search"
          autoCorrect={false}
        />
      )}
      <Text variant="small" tone="neutral">
        {found.length === 0
          ? 'You have no chat with anyone of that name.'
          : 'Unread first. New messages show only while Evenkeel is open.'}
      </Text>
      {found.length > 0 && (
        <Card isList>
          {found.slice(0, shown).map((each) => (
            <ConversationRow
              key={each.id}
              conversation={each}
              about={each.lastSentAt ? describeAge(each.lastSentAt, now) : 'No messages yet'}
            />
          ))}
        </Card>
      )}
      {found.length > shown && (
        <Button label="Show more" variant="plain" onPress={() => setShown(shown + PAGE_SIZE)} />
      )}
    </>
  );
}

export function CoachChats(): ReactNode {
  return (
    <Loaded query={useConversations()}>
      {(conversations) =>
        conversations.length > 0 ? (
          <Chats conversations={conversations} />
        ) : (
          <EmptyState
            icon="chatbubbles-outline"
            title="No chats yet"
            text="Each member who is assigned to you gets a chat here."
          />
        )
      }
    </Loaded>
  );
}
