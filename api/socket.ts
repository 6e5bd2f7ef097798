import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type { Socket } from 'socket.io-client';
import { useAccount } from '@/api/account';
import { SocketError, TIMEOUT_MS } from '@/api/http';
import { ME_KEY } from '@/api/me';
import { refreshReads } from '@/api/refresh';
import type { Acknowledgement } from '@/core/realtime/acknowledgement';

const RETRY_REFUSED_MS = 5000;

/** Keeps the account's socket connected, and refreshes whatever the server says has changed. */
export function useSocketConnection(): void {
  const { socket } = useAccount();
  const queryClient = useQueryClient();

  useSocketEvent('changed', (key: string) => refreshReads(queryClient, [key]));

  useEffect(() => {
    // Socket.IO retries a lost connection by itself, but not one that the server refused or ended.
    const timer = setInterval(() => {
      if (socket.active) return;
      // If the session is over, this read gets the 401 that signs out.
      void refreshReads(queryClient, ME_KEY);
      socket.connect();
    }, RETRY_REFUSED_MS);

    function skipBackoff(isBack: boolean): void {
      if (isBack && !socket.connected) socket.disconnect().connect();
    }
    const stopWatchingNetwork = onlineManager.subscribe(skipBackoff);
    const stopWatchingFocus = focusManager.subscribe(skipBackoff);

    socket.connect();
    return () => {
      clearInterval(timer);
      stopWatchingNetwork();
      stopWatchingFocus();
      socket.disconnect();
    };
  }, [socket, queryClient]);
}

export function useSocketEvent<Payload>(
  event: string,
  handler: (payload: Payload) => unknown,
): void {
  const { socket } = useAccount();
  const handle = useEffectEvent(handler);
  useEffect(() => {
    const listener = (payload: Payload): void => void handle(payload);
    socket.on(event, listener);
    return () => void socket.off(event, listener);
  }, [socket, event]);
}

export function useIsConnected(): boolean {
  const { socket } = useAccount();
  const subscribe = useCallback(
    (listener: () => void) => {
      socket.on('connect', listener).on('disconnect', listener);
      return () => socket.off('connect', listener).off('disconnect', listener);
    },
    [socket],
  );
  return useSyncExternalStore(subscribe, () => socket.connected);
}

/** Sends an event and gives its reply. It fails like a request, for `messageOf` and `isFinal`. */
export async function ask<Reply>(socket: Socket, event: string, payload: object): Promise<Reply> {
  // Socket.IO would otherwise hold the event, and send it at some later time.
  if (!socket.connected) throw new SocketError();
  const answer: Acknowledgement<Reply> = await socket
    .timeout(TIMEOUT_MS)
    .emitWithAck(event, payload)
    .catch(() => {
      throw new SocketError();
    });
  if ('refusal' in answer) throw new SocketError(answer.refusal);
  return answer.reply;
}
