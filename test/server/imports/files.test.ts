import { dexcomFile, libreFile, upload } from '@/test/support/cgmFiles';
import { sensorReading, storedMgdl } from '@/test/support/devices';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const TWO_READINGS = dexcomFile([
  ['2027-03-09T08:00:07', 110],
  ['2027-03-09T08:05:07', 115],
]);
let member;

beforeEach(async () => {
  member = await server.member();
});

test('a preview gives the count, period and unit, and saves nothing', async () => {
  const { data } = await upload(member, TWO_READINGS, { preview: true });

  expect(data).toMatchObject({
    format: 'Dexcom Clarity',
    unit: 'mg/dL',
    readings: 2,
    firstAt: '2027-03-09T08:00:07.000Z',
    lastAt: '2027-03-09T08:05:07.000Z',
  });
  expect(await member.entries()).toEqual([]);
});

test.each([
  ['as it was', TWO_READINGS],
  ['after a spreadsheet dropped its seconds', TWO_READINGS.replaceAll(':07,', ',')],
])('the same file again, %s, adds nothing', async (_, again) => {
  await upload(member, TWO_READINGS);

  expect((await upload(member, again)).data).toMatchObject({ saved: 0, duplicates: 2 });
});

test('the same file under another zone moves its readings', async () => {
  await upload(member, TWO_READINGS);

  await upload(member, TWO_READINGS, { zone: 'Europe/Berlin' });

  expect(await member.entries()).toMatchObject([{ takenAt: '2027-03-09T07:05:07.000Z' }, {}]);
});

test('a reading that the platform has brought counts once', async () => {
  await member.log(sensorReading(110, '2027-03-09T08:00:30Z'));

  expect((await upload(member, TWO_READINGS)).data).toMatchObject({ saved: 1, duplicates: 1 });
});

test("6.7 mmol/L in a file is the platform's 120 mg/dL", async () => {
  await member.log(sensorReading(120, '2027-03-09T08:00:00Z'));

  await upload(member, dexcomFile([['2027-03-09T08:00:00', 6.7]], 'mmol/L'));

  expect(await storedMgdl(member)).toEqual([120]);
});

test('a synced reading that the member deleted is not imported', async () => {
  const reading = sensorReading(110, '2027-03-09T08:00:30Z');
  await member.log(reading);
  await member.delete(`/v1/entries/${reading.id}`);

  await upload(member, TWO_READINGS);

  expect(await storedMgdl(member)).toEqual([115]);
});

test.each([
  ['Low', 'High'],
  ['Niedrig', 'Hoch'],
])('%s and %s are stored as 40 and 400, and counted', async (low, high) => {
  await upload(
    member,
    dexcomFile([
      ['2027-03-09T08:00:00', low],
      ['2027-03-09T12:00:00', high],
    ]),
  );

  const params = { from: '2027-03-09T00:00:00Z', to: '2027-03-10T00:00:00Z' };
  expect(await member.entries()).toMatchObject([
    { value: { mgdl: 400, beyondSensor: 'high' } },
    { value: { mgdl: 40, beyondSensor: 'low' } },
  ]);
  expect((await member.get('/v1/trends/glucose', { params })).data).toMatchObject({
    count: 2,
    inRangePercent: 0,
  });
});

test.each([
  [['2027-03-09T08:01:00', 99, 'Calibration'], /Not a sensor reading/],
  [['yesterday', 99], /date or time could not be read/],
  [['2027-02-30T08:00:00', 99], /date or time could not be read/],
  [['2027-03-09T08:05:00', '9x'], /value could not be read/],
  [['2027-03-09T08:05:00', 10], /not a possible one/],
  [['2027-03-11T08:00:00', 99], /in the future/],
  [['2027-03-09T08:00:00', 110], /Repeats an earlier row/],
])('the row %j is skipped, with its reason', async (row, reason) => {
  const { data } = await upload(member, dexcomFile([['2027-03-09T08:00:00', 110], row]));

  expect(data.saved).toBe(1);
  expect(data.skipped.at(-1).reason).toMatch(reason);
});

test('a file of scans alone has no readings, and says which rows it skipped', async () => {
  const { data } = await upload(member, libreFile([['03-09-2027 08:00', '', 99]]));

  expect(data).toMatchObject({ readings: 0, firstAt: null, skipped: [{ count: 1, firstRow: 3 }] });
});

test('names and serial numbers are not stored', async () => {
  await upload(member, TWO_READINGS);
  await upload(member, libreFile([['02-20-2027 08:00 AM', 99]]));

  const entries = await member.entries();
  expect(entries).toHaveLength(3);
  expect(JSON.stringify(entries)).not.toMatch(/Wilhelmina|SERIAL77/);
});

test.each([
  ['', /empty/],
  ['%PDF-1.7', /PDF/],
  ['PK\x03\x04', /workbook/],
  [Buffer.from(TWO_READINGS, 'utf16le'), /UTF-8/],
  ['Date,Payee,Amount\n2027-01-01,Shop,5', /columns of a sensor export/],
  ['Name,Date,Lab,HDL mg/dL,LDL mg/dL\nA,2027-01-01 08:00,B,50,120', /columns of a sensor export/],
  [TWO_READINGS.replace('Wilhelmina', '"Wilhelmina'), /Row 2 opens a quotation mark/],
])('file %# of the wrong kind is refused with its cause', async (file, cause) => {
  const { status, data } = await upload(member, file);

  expect(status).toBe(422);
  expect(data.message).toMatch(cause);
});

test('a file over 25 MB is refused with the limit', async () => {
  const reply = await server.api.inject({
    method: 'POST',
    url: '/v1/imports/glucose',
    headers: { authorization: `Bearer ${member.token}`, 'content-type': 'text/csv' },
    body: Buffer.alloc(25 * 1024 * 1024 + 1),
  });

  expect(reply.json().message).toMatch(/limit is 25 MB/);
});
