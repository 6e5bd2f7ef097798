import { WEEKDAYS, type Medication, type Regimen } from '@/core/medicines/medication';
import { atLocalTime, localClockTime, localDay } from '@/core/time';

export interface ScheduledDose {
  medication: Medication;
  day: string;
  /** Its day and time by the member's clock, which name it in any zone. */
  due: string;
  at: string;
}

interface LocalRegimen extends Regimen {
  firstDay: string;
  firstTime: string;
}

function usualTimes(regimen: Regimen | undefined, day: string): string[] {
  const weekday = WEEKDAYS.at(new Date(day).getUTCDay() - 1);
  return weekday && regimen?.weekdays.includes(weekday) ? regimen.times : [];
}

/**
 * On the day of a change, the doses that already fell due stand in for the first of the new ones.
 * So moving 08:00 to 09:00 at half past eight does not ask for the same dose twice.
 */
function timesAfterChange(planned: string[], change: LocalRegimen): string[] {
  const past = planned.filter((time) => time <= change.firstTime);
  const coming = usualTimes(change, change.firstDay).filter(
    (time, index) => time > change.firstTime && (index >= past.length || planned.includes(time)),
  );
  return [...past, ...coming];
}

function timesOn(day: string, regimens: LocalRegimen[]): string[] {
  const begun = regimens.filter((regimen) => regimen.firstDay <= day);
  const atDawn = begun.findLast((regimen) => regimen.firstDay < day) ?? begun[0];
  const changes = begun.filter((regimen) => regimen.firstDay === day && regimen !== atDawn);
  return changes.reduce(timesAfterChange, usualTimes(atDawn, day));
}

/** A medicine's doses on these days, soonest first. */
export function scheduledDoses(
  medication: Medication,
  days: string[],
  zone: string,
): ScheduledDose[] {
  const regimens = medication.regimens.map((regimen) => ({
    ...regimen,
    firstDay: localDay(regimen.from, zone),
    firstTime: localClockTime(regimen.from, zone),
  }));
  return days.flatMap((day) =>
    timesOn(day, regimens).map((time) => ({
      medication,
      day,
      due: `${day}T${time}`,
      at: atLocalTime(day, time, zone),
    })),
  );
}
