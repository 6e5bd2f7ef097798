import { z } from 'zod';

const descriptionSchema = z.object({
  type: z.enum(['offer', 'answer']),
  sdp: z.string().max(64_000),
});
export type Description = z.infer<typeof descriptionSchema>;

const candidateSchema = z.object({
  candidate: z.string().max(1000),
  sdpMid: z.string().max(32).nullish(),
  sdpMLineIndex: z.int().nullish(),
});
export type Candidate = z.infer<typeof candidateSchema>;

/** `from` and `to` are seats, whose ids are made afresh for each join and name nobody. */
export const signalSchema = z.object({
  from: z.guid().toLowerCase(),
  to: z.guid().toLowerCase(),
  content: z.union([descriptionSchema, candidateSchema]),
});
export type Signal = z.infer<typeof signalSchema>;

export interface IceSettings {
  iceServers: { urls: string[]; username: string; credential: string }[];
  iceTransportPolicy: 'relay' | 'all';
}

/** The reply to `call:join`. */
export interface Admission {
  seatId: string;
  /** The seats to connect to: everyone for the host, and only the host for the others. */
  peers: string[];
  ice: IceSettings;
}

/** What the server sends to a seat. */
export interface CallEvents {
  'call:joined': { from: string; to: string };
  'call:left': { from: string; to: string };
  'call:signal': Signal;
  'call:ended': { to: string; message: string };
}

export const RENEW_SEAT_MS = 20_000;
