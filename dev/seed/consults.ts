import { WEEKDAYS, type HoursRange } from '@/core/consults/hours';
import { DEFAULT_SEATS } from '@/core/liveSessions/session';
import { atLocalTime, localDay, shiftDay } from '@/core/time';
import type { Cast } from '@/dev/seed/cast';
import { bookConsult } from '@/server/consults/book';
import { publishHours } from '@/server/consults/hours';
import type { Db } from '@/server/database/connect';
import { scheduleSession } from '@/server/liveSessions/sessions';

function daily(from: string, to: string): HoursRange[] {
  return WEEKDAYS.map((weekday) => ({ weekday, from, to }));
}

export async function seedConsults(db: Db, cast: Cast, now: Date): Promise<void> {
  const { maya, doctor, nutritionist, trainer } = cast;
  const inDays = (days: number, time: string): string =>
    atLocalTime(shiftDay(localDay(now, maya.timezone), days), time, maya.timezone);

  await publishHours(db, doctor.id, [...daily('09:00', '12:00'), ...daily('14:00', '17:00')]);
  await publishHours(db, nutritionist.id, daily('11:00', '17:00'));
  await publishHours(db, trainer.id, [...daily('07:00', '10:00'), ...daily('17:00', '20:00')]);

  await bookConsult(db, maya.id, { coachId: doctor.id, start: inDays(1, '10:30') }, now);

  const sessions = [
    // Under way, so that a call can be tried at once.
    { host: trainer, title: 'Open gym: gentle moves', start: now.toISOString(), minutes: 120 },
    {
      host: nutritionist,
      title: 'Cook along: a steady dinner',
      start: inDays(1, '18:00'),
      minutes: 45,
    },
    { host: trainer, title: 'Strength with a chair', start: inDays(3, '12:30'), minutes: 30 },
  ];
  for (const { host, ...plan } of sessions) {
    await scheduleSession(db, host.id, { ...plan, seats: DEFAULT_SEATS }, now);
  }
}
