import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Socket } from 'socket.io-client';
import { useAccount } from '@/api/account';
import { TIMEOUT_MS } from '@/api/http';
import { useRead } from '@/api/requests';
import { ask } from '@/api/socket';
import { useServices } from '@/context/services';
import { joinCall, type Call, type Signalling } from '@/core/calls/call';
import type { Room } from '@/core/calls/room';
import { JOINING, type CallState } from '@/core/calls/state';

const CALLS_KEY = ['calls'];

/** True until the server says otherwise. */
export function useAreCallsAvailable(): boolean {
  return useRead<{ areAvailable: boolean }>(CALLS_KEY, '/v1/calls').data?.areAvailable ?? true;
}

export function useRoom(id: string): UseQueryResult<Room> {
  return useRead(CALLS_KEY, `/v1/rooms/${id}`);
}

function untilConnectedOrLate(socket: Socket): Promise<void> {
  if (socket.connected) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, TIMEOUT_MS);
    socket.on('connect', stopWaiting);
    function stopWaiting(): void {
      clearTimeout(timer);
      socket.off('connect', stopWaiting);
      resolve();
    }
  });
}

function signallingOver(socket: Socket): Signalling {
  return {
    ready: () => untilConnectedOrLate(socket),
    ask: (event, payload) => ask(socket, event, payload),
    listen(event, listener) {
      socket.on(event, listener);
      return () => socket.off(event, listener);
    },
  };
}

export interface OpenCall extends CallState, Omit<Call, 'leave'> {
  rejoin: () => void;
}

/** Stays in the room for as long as the component is mounted. */
export function useCall(room: Room): OpenCall {
  const { socket } = useAccount();
  const { calling } = useServices();
  const [state, setState] = useState(JOINING);
  const [attempt, setAttempt] = useState(0);
  const call = useRef<Call>(undefined);

  const join = useEffectEvent(() =>
    joinCall({
      room,
      media: calling,
      signalling: signallingOver(socket),
      startsMuted: state.isMuted,
      onChange: setState,
    }),
  );
  useEffect(() => {
    call.current = join();
    return call.current.leave;
  }, [room.id, attempt]);

  return {
    ...state,
    toggleMute: () => call.current?.toggleMute(),
    flipCamera: async () => call.current?.flipCamera(),
    rejoin: () => setAttempt(attempt + 1),
  };
}
