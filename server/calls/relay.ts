import { createHmac } from 'node:crypto';
import { getUnixTime } from 'date-fns/getUnixTime';
import { z } from 'zod';
import { CALLS_UNAVAILABLE } from '@/core/calls/room';
import type { IceSettings } from '@/core/calls/signals';
import { Refusal } from '@/server/http/refusal';

/** Says how one seat's media may travel, until an instant. */
export type Relay = (seatId: string, until: string) => IceSettings;

const TURN_URL = /^turns?:[^\s/?]+(\?transport=(udp|tcp))?$/;

export const relaySettingsSchema = z
  .object({
    TURN_URLS: z
      .string()
      .transform((list) => list.split(',').map((url) => url.trim()))
      .pipe(
        z.array(z.string().regex(TURN_URL, 'list addresses such as turn:HOST:3478, with commas')),
      )
      .optional(),
    TURN_SECRET: z.string().optional(),
  })
  .refine(({ TURN_URLS, TURN_SECRET }) => !TURN_URLS === !TURN_SECRET, {
    path: ['TURN'],
    error: 'set both TURN_URLS and TURN_SECRET, or neither',
  });

/** The operator's coturn, with credentials that it checks against the shared secret. */
export function relayFromSettings({
  TURN_URLS: urls,
  TURN_SECRET: secret,
}: z.infer<typeof relaySettingsSchema>): Relay | null {
  if (!urls || !secret) return null;
  return (seatId, until) => {
    const username = `${getUnixTime(until)}:${seatId}`;
    const credential = createHmac('sha1', secret).update(username).digest('base64');
    return { iceServers: [{ urls, username, credential }], iceTransportPolicy: 'relay' };
  };
}

export function requireRelay(relay: Relay | null): Relay {
  if (!relay) throw new Refusal(409, 'calls_unavailable', CALLS_UNAVAILABLE);
  return relay;
}
