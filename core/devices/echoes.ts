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
  /** Each origin tells of a reading once, so a value that it repeats is another reading. */
  origins: string[];
}

function figureOf({ type, value }: Entry): string | number {
  if (type === 'glucose') return roundTo(fromMgdl(value.mgdl, 'mmol/L'), 1);
  if (type === 'vital') return `${value.kind} ${value.numbers.map((each) => roundTo(each, 1))}`;
  return JSON.stringify(Object.entries(value).sort());
}

/** A file in mmol/L has only tenths, so its 6.7 is another origin's 120 mg/dL as much as its 121. */
function differInMgdl(a: Entry, b: Entry): boolean {
  if (a.type !== 'glucose' || b.type !== 'glucose') return false;
  return a.value.mgdl !== b.value.mgdl && ![a, b].some(({ origin }) => origin?.endsWith('mmol/L'));
}

/** Sorts `arrivals` into new readings and echoes, given what is `known` around their times. */
export function separateEchoes(
  arrivals: Entry[],
  known: MaybeEcho[],
): { fresh: Entry[]; echoes: MaybeEcho[] } {
  const byId = new Map<string, Original>();
  const bySlot = new Map<string, Original[]>();
  const slotOf = (entry: Entry, time: number): string =>
    `${Math.floor(time / ECHO_WITHIN_MS)} ${figureOf(entry)}`;

  function remember(entry: Entry): void {
    const original = { entry, time: Date.parse(entry.takenAt), origins: [entry.origin ?? ''] };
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
      .filter((original) => !original.origins.includes(entry.origin ?? ''))
      .filter((original) => distance(original) < ECHO_WITHIN_MS)
      .filter((original) => !differInMgdl(original.entry, entry))
      .sort((a, b) => distance(a) - distance(b))[0];
  }

  for (const entry of known) if (!entry.echoOf) remember(entry);
  for (const { echoOf, origin } of known) if (echoOf) byId.get(echoOf)?.origins.push(origin ?? '');

  const fresh: Entry[] = [];
  const echoes: MaybeEcho[] = [];
  for (const entry of arrivals) {
    const original = originalOf(entry);
    if (original) {
      original.origins.push(entry.origin ?? '');
      echoes.push({ ...entry, echoOf: original.entry.id });
    } else {
      remember(entry);
      fresh.push(entry);
    }
  }
  return { fresh, echoes };
}
