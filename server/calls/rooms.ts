import { hasOpened, JOIN_EARLY_MINUTES, type Room } from '@/core/calls/room';
import { MISSED_AFTER_MINUTES, otherName, type Consult } from '@/core/consults/consult';
import type { Span } from '@/core/consults/hours';
import { MINUTE_MS, shiftInstant } from '@/core/time';
import { findConsult } from '@/server/consults/read';
import type { Db } from '@/server/database/connect';
import { notFound, Refusal } from '@/server/http/refusal';

export const CONSULT_CANCELLED = 'This consult was cancelled.';
export const SESSION_ENDED = 'The host has ended this session.';
const TIME_IS_UP = 'The time for this call is over.';

const CALLED_OFF: Partial<Record<Consult['state'], string>> = {
  cancelled: CONSULT_CANCELLED,
  missed: `This consult was missed: it did not begin within ${MISSED_AFTER_MINUTES} minutes.`,
};

const OVERRUN_MS = 15 * MINUTE_MS;

export interface ScheduledRoom extends Room, Span {
  /** Besides the host's. */
  seats: number;
  whyCalledOff?: string;
}

/** A consult's room exists only for its two people, and a session's for everyone. */
export async function findRoom(
  db: Db,
  userId: string,
  id: string,
  now: Date,
): Promise<ScheduledRoom> {
  const consult = await findConsult(db, userId, { roomId: id }, now);
  if (consult) {
    const { start, end, coachId, state } = consult;
    const title = otherName(consult, userId);
    return {
      id,
      kind: 'consult',
      isHost: coachId === userId,
      title,
      start,
      end,
      seats: 1,
      whyCalledOff: CALLED_OFF[state],
    };
  }
  const { hostId, ...session } = await db
    .selectFrom('liveSessions')
    .select(['hostId', 'title', 'start', 'end', 'seats'])
    .where('roomId', '=', id)
    .executeTakeFirstOrThrow(() => notFound('call'));
  return { ...session, id, kind: 'session', isHost: hostId === userId };
}

/** Those already in a call may run over a little, rather than be cut off mid-sentence. */
export function closingTime({ end }: ScheduledRoom): string {
  return shiftInstant(end, OVERRUN_MS);
}

export function requireOpenUntil(room: ScheduledRoom, until: string, now: Date): void {
  if (room.whyCalledOff) throw new Refusal(409, 'call_over', room.whyCalledOff);
  if (now.toISOString() >= until) throw new Refusal(409, 'call_over', TIME_IS_UP);
  if (!hasOpened(room.start, now)) {
    throw new Refusal(
      409,
      'too_early',
      `You can join from ${JOIN_EARLY_MINUTES} minutes before the start.`,
    );
  }
}
