import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useMessages, useReadOnlyReason, useReadReceipt } from '@/api/chat';
import { useMessageWrites, useUnsentMessages } from '@/api/chatOutbox';
import { useMe } from '@/api/me';
import { useIsConnected } from '@/api/socket';
import { PremiumNotice } from '@/components/billing/PremiumNotice';
import type { ChatLine } from '@/components/chat/Bubble';
import { ChatView } from '@/components/chat/ChatView';
import { Composer } from '@/components/chat/Composer';
import { PhotoToSend } from '@/components/chat/PhotoToSend';
import { UnlessTyping } from '@/components/chat/UnlessTyping';
import { choosePhoto } from '@/components/photos/choosePhoto';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/layout';
import { Notice, OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { MAX_MESSAGE_LENGTH, type Conversation, type Message } from '@/core/chat/message';
import { photoUrlOf } from '@/core/photos/photo';
import type { RefusalReply } from '@/core/realtime/acknowledgement';
import type { UnsentMessage } from '@/storage/chat';

function Refused({ message }: { message: UnsentMessage }): ReactNode {
  const { sendAgain, discard } = useMessageWrites(message.conversationId);
  const showError = useErrorToast();
  return (
    <>
      <Text variant="small" tone="danger">
        Not sent. {message.refusal}
      </Text>
      <Row>
        <Button
          label="Delete"
          variant="plain"
          tone="neutral"
          isSmall
          onPress={() => discard(message).catch(showError)}
        />
        <Button
          label="Send again"
          variant="soft"
          isSmall
          onPress={() => sendAgain(message).catch(showError)}
        />
      </Row>
    </>
  );
}

function ReadOnly({ reason }: { reason: RefusalReply }): ReactNode {
  return reason.code === 'premium_required' ? (
    <PremiumNotice text={reason.message} />
  ) : (
    <Notice tone="neutral" icon="lock-closed-outline" text={reason.message} />
  );
}

export function CoachChat({ conversation }: { conversation: Conversation }): ReactNode {
  const { id, otherId, otherName, isOnline } = conversation;
  const me = useMe();
  const isConnected = useIsConnected();
  const history = useMessages(id);
  const readOnlyReason = useReadOnlyReason(id);
  const { sendText, sendPhoto } = useMessageWrites(id);
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const showError = useErrorToast();
  const messages = history.data ?? [];
  const unsent = useUnsentMessages(id).filter((each) => !messages.some(({ id }) => id === each.id));

  const newestUnread = messages.find(({ senderId, readAt }) => senderId === otherId && !readAt);
  useReadReceipt(id, useIsFocused() ? newestUnread?.id : undefined);

  function sentLine(message: Message): ChatLine {
    const line = { ...message, at: message.sentAt, isMine: message.senderId === me.id };
    return line.isMine ? { ...line, status: message.readAt ? 'Read' : 'Sent' } : line;
  }

  function unsentLine(message: UnsentMessage): ChatLine {
    return {
      id: message.id,
      isMine: true,
      text: message.text,
      imageUrl: message.photoId && photoUrlOf(me.id, message.photoId),
      status: isConnected ? 'Sending' : 'Waiting to send',
      footer: message.refusal ? <Refused message={message} /> : undefined,
    };
  }

  const presence = isOnline ? 'Online' : 'Away';
  const footer = (
    <>
      <UnlessTyping>
        <OfflineNotice text="Messages wait on this phone, and are sent when you are back online." />
      </UnlessTyping>
      {photoUri !== null && (
        <PhotoToSend uri={photoUri} onSend={sendPhoto} onClose={() => setPhotoUri(null)} />
      )}
      <Composer
        maxLength={MAX_MESSAGE_LENGTH}
        onSend={sendText}
        leading={
          <IconButton
            icon="image-outline"
            label="Add a photo"
            onPress={() => choosePhoto().then(setPhotoUri, showError)}
          />
        }
        readOnlyNotice={readOnlyReason && <ReadOnly reason={readOnlyReason} />}
      />
    </>
  );
  return (
    <Screen
      title={otherName}
      subtitle={isConnected ? presence : 'Not connected'}
      scrolls={false}
      footer={footer}
    >
      <ChatView
        lines={[...unsent.map(unsentLine).reverse(), ...messages.map(sentLine)]}
        history={history}
        caution="Not for emergencies. Messages show only while Evenkeel is open, so a reply can take time."
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No messages yet"
            text={`Messages and photos between you and ${otherName} show here.`}
          />
        }
      />
    </Screen>
  );
}
