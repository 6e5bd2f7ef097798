import { entriesOfType, newestFirst, type Entry, type EntryOf } from '@/core/entries/entry';
import type { Medication } from '@/core/medicines/medication';
import { scheduledDoses, type ScheduledDose } from '@/core/medicines/schedule';
import { DAY_MS, eachDay, HOUR_MS, localDay, msBetween, shiftDay } from '@/core/time';

const MISSED_AFTER_MS = 2 * HOUR_MS;

/** An evening entry must not pass for tomorrow morning's dose, and silence its reminder. */
const EARLIEST_MARK_MS = 4 * HOUR_MS;

/** A weekly injection may be taken days late. */
export const LATEST_MARK_DAYS = 3;

/** How long last night's doses stay on Today. */
const CARRIED_OVER_MS = 6 * HOUR_MS;

type Mark = EntryOf<'medicine'>;

export interface Dose extends ScheduledDose {
  mark?: Mark;
}

export type DoseStatus = 'upcoming' | 'due' | 'missed' | 'taken' | 'skipped';

export interface MedicineLog {
  medications: Medication[];
  entries: Entry[];
  zone: string;
}

/** Of the doses on either side of a mark, the nearer one that it could be for. */
function nearestDose({ takenAt }: Mark, before?: Dose, after?: Dose): Dose | undefined {
  const late = before ? msBetween(before.at, takenAt) : Infinity;
  const early = after ? msBetween(takenAt, after.at) : Infinity;
  if (early < late && early <= EARLIEST_MARK_MS) return after;
  return late <= LATEST_MARK_DAYS * DAY_MS ? before : undefined;
}

/** A dose that was marked early, and then moved to another time that day, is still marked. */
function movedDose({ value }: Mark, after?: Dose): Dose | undefined {
  return after && value.due?.startsWith(after.day) ? after : undefined;
}

/** A mark answers the dose that it names, or else the nearest. Both lists are oldest first. */
function withMarks(scheduled: ScheduledDose[], marks: Mark[]): Dose[] {
  const marksByDue = new Map(marks.map((mark) => [mark.value.due, mark]));
  const doses = scheduled.map((dose): Dose => ({ ...dose, mark: marksByDue.get(dose.due) }));
  const dues = new Set<string | undefined>(scheduled.map((dose) => dose.due));

  let next = 0;
  for (const mark of marks.filter(({ value }) => !dues.has(value.due))) {
    while ((doses[next]?.at ?? mark.takenAt) < mark.takenAt) next++;
    const dose = movedDose(mark, doses[next]) ?? nearestDose(mark, doses[next - 1], doses[next]);
    if (dose && dose.mark?.value.status !== 'taken') dose.mark = mark;
  }
  return doses;
}

/** Every dose from the first day to the last, soonest first, with the entry that answers it. */
export function dosesBetween(
  first: string,
  last: string,
  { medications, entries, zone }: MedicineLog,
): Dose[] {
  // The doses around these days must claim their own marks.
  const days = eachDay(shiftDay(first, -1), shiftDay(last, LATEST_MARK_DAYS + 1));
  const marks = entriesOfType(entries, 'medicine').sort(newestFirst).reverse();
  return medications
    .flatMap((medication) =>
      withMarks(
        scheduledDoses(medication, days, zone),
        marks.filter(({ value }) => value.medicationId === medication.id),
      ),
    )
    .filter(({ day }) => day >= first && day <= last)
    .sort((a, b) => msBetween(b.at, a.at));
}

export function statusOf({ mark, at, medication }: Dose, now: Date): DoseStatus {
  if (mark) return mark.value.status;
  const overdueMs = msBetween(at, now);
  if (overdueMs < 0) return 'upcoming';
  // On a medicine's first day, a dose from before it was added can be marked but not missed.
  const wasAdded = medication.regimens.some((regimen) => regimen.from <= at);
  return wasAdded && overdueMs > MISSED_AFTER_MS ? 'missed' : 'due';
}

export function isListedToday({ day, at }: Dose, now: Date, zone: string): boolean {
  const today = localDay(now, zone);
  return day === today || (day < today && msBetween(at, now) < CARRIED_OVER_MS);
}

type MarkFields = Pick<Mark, 'takenAt' | 'value'>;

/** A mark keeps its dose through a small correction, and finds the nearest after a larger one. */
export function dueAfterEdit(before: MarkFields, after: MarkFields): string | undefined {
  const isNearby = Math.abs(msBetween(before.takenAt, after.takenAt)) <= MISSED_AFTER_MS;
  return isNearby && before.value.medicationId === after.value.medicationId
    ? before.value.due
    : undefined;
}
