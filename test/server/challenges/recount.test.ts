import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { countedSteps, stepsByDay } from '@/core/entries/steps';
import { sum } from '@/core/numbers';
import { eachDay, HOUR_MS, shiftInstant } from '@/core/time';
import { clock, NOW } from '@/test/support/clock';
import { openChallenge, RULES } from '@/test/support/community';
import { deviceSteps, walk } from '@/test/support/entries';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

/** After the last day in every zone, and before the freeze in any. */
const JUST_AFTER = '2027-03-14T00:00:00Z';

const steps = fc.oneof(
  fc.constant(0),
  fc.integer({ min: 1, max: 20_000 }),
  fc.integer({ min: 40_000, max: 130_000 }),
);
const takenAt = fc
  .integer({ min: 0, max: 9 * 24 })
  .map((hours) => shiftInstant(JUST_AFTER, -hours * HOUR_MS));
const day = fc.constantFrom(...eachDay('2027-03-05', '2027-03-13'));

const change = fc.oneof(
  fc.record({ does: fc.constant('log'), steps, takenAt }),
  fc.record({ does: fc.constant('edit'), which: fc.nat(), steps, takenAt }),
  fc.record({ does: fc.constant('delete'), which: fc.nat() }),
  fc.record({
    does: fc.constant('sync'),
    totals: fc.array(fc.tuple(day, steps), { maxLength: 4 }),
  }),
);

async function make(member, { does, which, steps, takenAt, totals }) {
  if (does === 'sync') return member.log(...totals.map((total) => deviceSteps(...total)));
  if (does === 'log') return member.log(walk(steps, { takenAt }));
  const entries = (await member.entries()).filter(
    ({ source }) => does === 'delete' || source !== 'device',
  );
  const id = entries[which % entries.length]?.id ?? randomUUID();
  return does === 'edit'
    ? member.log(walk(steps, { id, takenAt }))
    : member.delete(`/v1/entries/${id}`);
}

function recount(entries, zone, figureOf) {
  const days = [...stepsByDay(entries, zone)].filter(
    ([day]) => day >= RULES.start && day <= RULES.end,
  );
  return sum(days.map(([, steps]) => Math.min(figureOf(steps), 100_000)));
}

test('after any logs, edits, deletes and syncs, stored totals equal a recount from the entries', async () => {
  const synced = await openChallenge(server);
  const open = await openChallenge(server, { deviceOnly: false });
  const zones = fc.constantFrom('UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu');
  const bursts = fc.array(fc.array(change, { minLength: 1, maxLength: 3 }), {
    minLength: 3,
    maxLength: 8,
  });

  await fc.assert(
    fc.asyncProperty(zones, bursts, async (timezone, sequence) => {
      clock.set(NOW);
      const inSynced = await synced.entrant({ timezone });
      const inOpen = await open.enter(inSynced);
      clock.set(JUST_AFTER);

      for (const burst of sequence) await Promise.all(burst.map((next) => make(inOpen, next)));

      const entries = await inOpen.entries();
      expect(await inOpen.total()).toBe(recount(entries, timezone, countedSteps));
      expect(await inSynced.total()).toBe(recount(entries, timezone, ({ device }) => device));
    }),
    { numRuns: 25 },
  );
}, 60_000);
