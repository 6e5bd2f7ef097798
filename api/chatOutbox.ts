import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useAccount } from '@/api/account';
import { CHAT_KEY, messagesKey, useChatUpdates } from '@/api/chat';
import { isFinal, messageOf } from '@/api/http';
import { useShelf, useShelfItems } from '@/api/kept';
import { usePhotoWrites } from '@/api/photos';
import { refreshReads } from '@/api/refresh';
import { startRetryLoop } from '@/api/retryLoop';
import { ask } from '@/api/socket';
import { MESSAGE_OUTBOX, type UnsentMessage } from '@/storage/chat';
import { PHOTO_OUTBOX } from '@/storage/photos';

function inOrder(messages: UnsentMessage[]): UnsentMessage[] {
  return [...messages].sort((a, b) => a.turn - b.turn);
}

/** Oldest first. */
export function useUnsentMessages(conversationId: string): UnsentMessage[] {
  const unsent = useShelfItems(MESSAGE_OUTBOX);
  return inOrder(unsent.filter((message) => message.conversationId === conversationId));
}

interface MessageWrites {
  sendText: (text: string) => Promise<void>;
  sendPhoto: (uri: string) => Promise<void>;
  sendAgain: (message: UnsentMessage) => Promise<void>;
  discard: (message: UnsentMessage) => Promise<void>;
}

/** Each resolves once the change is safe on the phone. Sending follows by itself. */
export function useMessageWrites(conversationId: string): MessageWrites {
  const outbox = useShelf(MESSAGE_OUTBOX);
  const photos = usePhotoWrites();

  function queue(id: string, text: string, photoId?: string): Promise<void> {
    const turn = Math.max(0, ...outbox.list().map((message) => message.turn)) + 1;
    return outbox.put({ id, conversationId, text, photoId, turn });
  }

  return {
    sendText: (text) => queue(randomUUID(), text),
    async sendPhoto(uri) {
      const id = randomUUID();
      await photos.keep(id, uri);
      await queue(id, '', id);
    },
    sendAgain: ({ id, text, photoId }) => queue(id, text, photoId),
    async discard({ id, photoId }) {
      await outbox.remove(id);
      if (photoId) await photos.discard(photoId);
    },
  };
}

function useMessageSender(): void {
  const { socket } = useAccount();
  const queryClient = useQueryClient();
  const outbox = useShelf(MESSAGE_OUTBOX);
  const photoOutbox = useShelf(PHOTO_OUTBOX);

  useEffect(() => {
    async function send(message: UnsentMessage): Promise<void> {
      const { id, conversationId, text, photoId } = message;
      try {
        await ask(socket, 'message:send', { id, conversationId, text, photoId });
      } catch (error) {
        if (!isFinal(error)) throw error;
        void refreshReads(queryClient, CHAT_KEY);
        return outbox.settle(message, { ...message, refusal: messageOf(error) });
      }
      // It leaves the queue only once the history shows it.
      await refreshReads(queryClient, messagesKey(conversationId));
      return outbox.settle(message, null);
    }

    const loop = startRetryLoop(async () => {
      const waitingForPhoto = new Set<string>();
      for (const message of inOrder(outbox.list()).filter(({ refusal }) => !refusal)) {
        if (message.photoId && photoOutbox.get(message.photoId)) {
          waitingForPhoto.add(message.conversationId);
        }
        if (!waitingForPhoto.has(message.conversationId)) await send(message);
      }
    });
    const stopWatchingMessages = outbox.subscribe(loop.wake);
    const stopWatchingPhotos = photoOutbox.subscribe(loop.wake);
    socket.on('connect', loop.wake);
    return () => {
      stopWatchingMessages();
      stopWatchingPhotos();
      socket.off('connect', loop.wake);
      loop.stop();
    };
  }, [socket, queryClient, outbox, photoOutbox]);
}

/** Sends and receives for as long as someone is signed in. */
export function useChatDelivery(): void {
  useChatUpdates();
  useMessageSender();
}
