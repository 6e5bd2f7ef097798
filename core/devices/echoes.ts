import type { Entry } from '@/core/entries/entry';
import { fromMgdl } from '@/core/glucose/units';
import { roundTo } from '@/core/numbers';
import { MINUTE_MS } from '@/core/time';

export const ECHO_WITHIN_MS = MINUTE_MS;

/** An echo is a device reading that another origin has already brought. It counts once. */
export type MaybeEcho = Entry & { echoOf?: string | null };

interface Original {
  entry: Entry;
  time: number;
  /** The entry itself and its echoes. */
  copies: Entry[];
}

function figureOf({ type, value, id }: Entry): string | number {
  // A day's total is one of a kind, even when the next day's is the same.
  if (type === 'activity' && value.kind === 'steps') return id;
  if (type === 'glucose') return roundTo(fromMgdl(value.mgdl, 'mmol/L'), 1);
  if (type === 'vital') return `${value.kind} ${value.numbers.map((each) => roundTo(each, 1))}`;
  return JSON.stringify(Object.entries(value).sort());
}

/** A file in mmol/L has only tenths, so its 6.7 is another origin's 120 mg/dL as much as its 121. */
function differInMgdl(a: Entry, b: Entry): boolean {
  if (a.type !== 'glucose' || b.type !== 'glucose') return false;
  return a.value.mgdl !== b.value.mgdl && ![a, b].some(({ origin }) => origin?.endsWith('mmol/L'));
}

/**
 * A value that an origin repeats later is another reading. At the very same instant it is the same
 * one under a new id, as when an app writes its history again on a new phone.
 */
function isRepeatedValue({ copies }: Original, { origin, takenAt }: Entry): boolean {
  return copies.some(
    (copy) => (copy.origin ?? '') === (origin ?? '') && (!origin || copy.takenAt !== takenAt),
  );
}

/** True of nearly every batch, which then needs no closer look. */
function isOneRun(entries: Entry[]): boolean {
  const origins = new Set(entries.map((entry) => entry.origin ?? ''));
  return (
    origins.size === 1 && new Set(entries.map((entry) => entry.takenAt)).size === entries.length
  );
}

/** Sorts `arrivals` into new readings and echoes, given what is `known` around their times. */
export function separateEchoes(
  arrivals: Entry[],
  known: MaybeEcho[],
): { fresh: Entry[]; echoes: MaybeEcho[] } {
  if (isOneRun([...arrivals, ...known])) return { fresh: arrivals, echoes: [] };

  const byId = new Map<string, Original>();
  const bySlot = new Map<string, Original[]>();
  const slotOf = (entry: Entry, time: number): string =>
    `${Math.floor(time / ECHO_WITHIN_MS)} ${figureOf(entry)}`;

  function remember(entry: Entry): void {
    const original = { entry, time: Date.parse(entry.takenAt), copies: [entry] };
    const slot = slotOf(entry, original.time);
    if (!bySlot.has(slot)) bySlot.set(slot, []);
    bySlot.get(slot)?.push(original);
    byId.set(entry.id, original);
  }

  function originalOf(entry: Entry): Original | undefined {
    const time = Date.parse(entry.takenAt);
    const distance = (original: Original): number => Math.abs(original.time - time);
    return [time - ECHO_WITHIN_MS, time, time + ECHO_WITHIN_MS]
      .flatMap((near) => bySlot.get(slotOf(entry, near)) ?? [])
      .filter((original) => !isRepeatedValue(original, entry))
      .filter((original) => distance(original) < ECHO_WITHIN_MS)
      .filter((original) => !differInMgdl(original.entry, entry))
      .sort((a, b) => distance(a) - distance(b))[0];
  }

  for (const entry of known) if (!entry.echoOf) remember(entry);
  for (const entry of known) if (entry.echoOf) byId.get(entry.echoOf)?.copies.push(entry);

  const fresh: Entry[] = [];
  const echoes: MaybeEcho[] = [];
  for (const entry of arrivals) {
    const original = originalOf(entry);
    if (original) {
      original.copies.push(entry);
      echoes.push({ ...entry, echoOf: original.entry.id });
    } else {
      remember(entry);
      fresh.push(entry);
    }
  }
  return { fresh, echoes };
}
