import { AxiosError } from 'axios';
import fc from 'fast-check';
import { connectedSync, glucoseRecord, minutesAgo } from '@/test/support/devices';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

const recordId = fc.record({
  origin: fc.constantFrom('sensor app', 'bridge app'),
  number: fc.nat(3),
});
const write = fc.record({
  write: recordId,
  mgdl: fc.constantFrom(10, 60, 60, 110),
  tick: fc.nat(2),
});
const sync = fc.record({
  pageSize: fc.integer({ min: 1, max: 5 }),
  forgetsCursors: fc.boolean(),
  fault: fc.constantFrom('none', 'request lost', 'reply lost', 'read fails', 'disk full'),
  faultAt: fc.nat(3),
});
const steps = fc.array(fc.oneof(write, write, write, fc.record({ erase: recordId }), sync, sync), {
  minLength: 8,
  maxLength: 24,
});

const idOf = ({ origin, number }) => `${origin} ${number}`;

/** Makes one call of `owner[method]` fail, before or after it has done its work. */
function failOnce(owner, method, callNumber, isWorkDone) {
  const real = owner[method];
  let calls = 0;
  vi.spyOn(owner, method).mockImplementation(async (...args) => {
    if (calls++ !== callNumber) return real(...args);
    if (isWorkDone) await real(...args);
    throw method === 'post' ? new AxiosError('Network Error') : new Error('Failed');
  });
}

async function troubledSync(phone, { pageSize, forgetsCursors, fault, faultAt }) {
  phone.source.pageSize = pageSize;
  if (forgetsCursors) await phone.progress.replaceAll([]);
  if (fault.endsWith('lost')) failOnce(phone.http, 'post', faultAt, fault === 'reply lost');
  if (fault === 'read fails') failOnce(phone.source, 'read', faultAt, false);
  if (fault === 'disk full') failOnce(phone.progress, 'put', faultAt, false);
  await phone.run().catch(() => {});
  vi.restoreAllMocks();
}

async function outcomeFor(member) {
  const flags = server.db
    .selectFrom('flags')
    .select(['firstAt', 'lastAt'])
    .where('userId', '=', member.id);
  return {
    readings: (await member.entries())
      .map(({ takenAt, value }) => `${takenAt} ${value.mgdl}`)
      .sort(),
    flags: await flags.orderBy('firstAt').execute(),
  };
}

test('any mix of interruptions, repeats and page sizes ends as one clean sync does', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (history) => {
      const [troubled, clean] = [await server.member(), await server.member()];
      const [phone, cleanPhone] = [
        await connectedSync(server, troubled),
        await connectedSync(server, clean),
      ];
      const standing = new Map();

      for (const step of history) {
        if (step.write) {
          const fields = { deviceRecordId: idOf(step.write), origin: step.write.origin };
          const record = glucoseRecord(step.mgdl, minutesAgo(step.tick * 25), fields);
          standing.set(record.deviceRecordId, record);
          phone.source.write('glucose', record);
        } else if (step.erase) {
          standing.delete(idOf(step.erase));
          phone.source.erase('glucose', idOf(step.erase));
        } else {
          await troubledSync(phone, step);
        }
      }
      await phone.run();
      cleanPhone.source.write('glucose', ...standing.values());
      await cleanPhone.run();

      expect(await outcomeFor(troubled)).toEqual(await outcomeFor(clean));
    }),
    { numRuns: 40 },
  );
});
