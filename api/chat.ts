import { focusManager, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';
import { useAccount } from '@/api/account';
import { isFinal, refusalOf } from '@/api/http';
import { useKeptList } from '@/api/kept';
import { ME_KEY } from '@/api/me';
import { refreshReads } from '@/api/refresh';
import { usePages, type Pages } from '@/api/requests';
import { startRetryLoop } from '@/api/retryLoop';
import { ask, useIsConnected, useSocketEvent } from '@/api/socket';
import {
  conversationSchema,
  type Conversation,
  type Message,
  type Presence,
} from '@/core/chat/message';
import type { RefusalReply } from '@/core/realtime/acknowledgement';
import { CONVERSATIONS } from '@/storage/chat';

export const CHAT_KEY = [...ME_KEY, 'chat'];
const LIST_KEY = [...CHAT_KEY, 'list'];

export function messagesKey(conversationId: string): string[] {
  return [...CHAT_KEY, 'messages', conversationId];
}

/** An event can be lost between two instances while the socket stays up. */
const CATCH_UP_EVERY_MS = 30_000;

export function useConversations(): UseQueryResult<Conversation[]> {
  return useKeptList(LIST_KEY, CONVERSATIONS, async (http) =>
    z.array(conversationSchema).parse((await http.get('/v1/conversations')).data.conversations),
  );
}

export function useUnreadCount(): number {
  return useConversations().data?.reduce((count, { unread }) => count + unread, 0) ?? 0;
}

export function useMessages(conversationId: string): Pages<Message> {
  const path = `/v1/conversations/${conversationId}/messages`;
  return usePages(messagesKey(conversationId), path, 'messages');
}

/** Why a conversation is read-only, if it is. Offline that is unknown, and messages queue. */
export function useReadOnlyReason(conversationId: string): RefusalReply | null {
  const { socket } = useAccount();
  const { data } = useQuery({
    queryKey: [...CHAT_KEY, 'join', conversationId],
    enabled: useIsConnected(),
    queryFn: () =>
      ask<null>(socket, 'conversation:join', { conversationId }).catch((error: unknown) => {
        if (!isFinal(error)) throw error;
        return refusalOf(error);
      }),
  });
  return data ?? null;
}

/** Tells the sender that all up to a message is read, once the app is in front. */
export function useReadReceipt(conversationId: string, upTo: string | undefined): void {
  const { socket } = useAccount();
  const isConnected = useIsConnected();
  useEffect(() => {
    if (!upTo || !isConnected) return undefined;
    return startRetryLoop(async () => {
      if (focusManager.isFocused()) await ask(socket, 'message:read', { conversationId, upTo });
    }).stop;
  }, [socket, isConnected, conversationId, upTo]);
}

/** Keeps every chat read fresh, from events and without them. */
export function useChatUpdates(): void {
  const queryClient = useQueryClient();
  const hasConversations = Boolean(useConversations().data?.length);

  function refreshConversation({ conversationId }: { conversationId: string }): void {
    void refreshReads(queryClient, LIST_KEY);
    void refreshReads(queryClient, messagesKey(conversationId));
  }
  useSocketEvent('message:new', refreshConversation);
  useSocketEvent('message:read', refreshConversation);
  useSocketEvent('presence', ({ userId, isOnline }: Presence) =>
    queryClient.setQueryData<Conversation[]>(LIST_KEY, (list) =>
      list?.map((each) => (each.otherId === userId ? { ...each, isOnline } : each)),
    ),
  );
  useSocketEvent('connect', () => refreshReads(queryClient, CHAT_KEY));

  useEffect(() => {
    if (!hasConversations) return undefined;
    const timer = setInterval(() => {
      if (focusManager.isFocused()) void refreshReads(queryClient, CHAT_KEY);
    }, CATCH_UP_EVERY_MS);
    return () => clearInterval(timer);
  }, [queryClient, hasConversations]);
}
