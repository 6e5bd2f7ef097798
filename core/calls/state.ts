import type { Stream, VideoConstraints } from '@/core/calls/media';

export type CallErrorReason = 'camera' | 'dropped' | 'ended' | 'unsupported';

/** Its message is shown as it is. */
export class CallError extends Error {
  readonly reason: CallErrorReason;

  constructor(reason: CallErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export function dropped(): CallError {
  return new CallError('dropped', 'Check your connection, then rejoin.');
}

export interface Peer {
  seatId: string;
  isConnected: boolean;
  stream: Stream | null;
}

export interface CallState {
  phase: 'joining' | 'joined' | 'over';
  /** Why it is over: a CallError, or the server's refusal. */
  error?: unknown;
  ownStream: Stream | null;
  peers: Peer[];
  /** Someone was here, which tells "has left" from "has not come". */
  hadCompany: boolean;
  isMuted: boolean;
  facing: VideoConstraints['facingMode'];
}

export const JOINING: CallState = {
  phase: 'joining',
  ownStream: null,
  peers: [],
  hadCompany: false,
  isMuted: false,
  facing: 'user',
};
