import { dexcomFile, libreFile, upload } from '@/test/support/cgmFiles';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

async function imported(file, params = {}, timezone = 'UTC') {
  const member = await server.member({ timezone });
  await upload(member, file, params);
  return (await member.entries())
    .map(({ takenAt, value }) => `${takenAt.slice(0, 16)} ${value.mgdl}`)
    .reverse();
}

const CLEAN = libreFile([['20-02-2027 16:05', 6.7]], 'mmol/L');

test.each([
  ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replace('6.7', '6,7')],
  ['a quoted decimal comma', CLEAN.replace('6.7', '"6,7"')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a byte order mark', `\uFEFF${CLEAN}`],
  ['title and blank rows', `My readings\n\n${CLEAN.replaceAll('\n', '\n,,,\n\n')}`],
  [
    'German Libre names',
    'Gerät,Seriennummer,Gerätezeitstempel,Aufzeichnungstyp,Glukosewert-Verlauf mmol/L,Glukose-Scan mmol/L\nLibre,1,20.02.2027 16:05,0,"6,7",',
  ],
  [
    'German Dexcom names',
    'Index;Zeitstempel (JJJJ-MM-TTThh:mm:ss);Ereignisart;Ereignisunterart;Patient;Gerät;Quelle;Glukosewert (mmol/l)\n1;2027-02-20T16:05:00;EGV;;;;G6;6,7',
  ],
])('a file with %s gives the same reading', async (_, file) => {
  expect(await imported(file)).toEqual(['2027-02-20T16:05 121']);
});

test.each([
  '02-20-2027 04:05 PM',
  '2/20/27 16:05',
  '20.02.2027 16:05:00',
  '2027/02/20 16:05',
  '46438.670139',
  '20-Feb-27 16:05',
  'Feb 20 2027 4:05 p.m.',
])('the time %s is read', async (time) => {
  expect(await imported(libreFile([[time, 99]]))).toEqual(['2027-02-20T16:05 99']);
});

test('mixed line ends lose no row', async () => {
  const file = dexcomFile([
    ['2027-02-20T08:00:00', 90],
    ['2027-02-20T08:05:00', 95],
  ]);

  expect(await imported(file.replace('\r\n4,', '\n4,'))).toHaveLength(2);
});

test('a Dexcom reading is known under a translated event type', async () => {
  expect(await imported(dexcomFile([['2027-02-20T08:00:00', 90, 'VGE']]))).toEqual([
    '2027-02-20T08:00 90',
  ]);
});

test('12 AM is midnight and 12 PM is noon', async () => {
  const file = libreFile([
    ['02-20-2027 12:05 AM', 90],
    ['02-20-2027 12:05 PM', 95],
  ]);

  expect(await imported(file)).toEqual(['2027-02-20T00:05 90', '2027-02-20T12:05 95']);
});

describe('day and month', () => {
  const eitherWay = ['05-12-2026 16:00', 99];

  test('are asked about when the file cannot tell them apart', async () => {
    const { data } = await upload(await server.member(), libreFile([eitherWay]));

    expect(data).toEqual({
      code: 'date_order_needed',
      message: expect.stringContaining('05-12-2026'),
    });
  });

  test.each([
    ['dmy', '2026-12-05T16:00 99'],
    ['mdy', '2026-05-12T16:00 99'],
  ])('follow the answer %s', async (dateOrder, reading) => {
    expect(await imported(libreFile([eitherWay]), { dateOrder })).toEqual([reading]);
  });

  test('are settled by any row, even a scan', async () => {
    expect(await imported(libreFile([eitherWay, ['13-12-2026 16:00', '', 99]]))).toEqual([
      '2026-12-05T16:00 99',
    ]);
  });

  test('in both orders in one file are refused', async () => {
    const file = libreFile([
      ['13-12-2026 16:00', 99],
      ['12-14-2026 16:00', 99],
    ]);

    expect((await upload(await server.member(), file)).data.code).toBe('mixed_dates');
  });
});

describe('when clocks change', () => {
  const [a, b, c, d] = [
    ['01:10', 80],
    ['01:40', 85],
    ['01:10', 80],
    ['01:40', 95],
  ];

  test.each([
    ['one pass after the other', [a, b, c, d]],
    ['interleaved', [a, c, b, d]],
    ['newest first', [d, c, b, a]],
  ])('the repeated hour, listed %s, loses no reading', async (_, rows) => {
    const file = libreFile(rows.map(([time, mgdl]) => [`2026-11-01 ${time}`, mgdl]));

    expect(await imported(file, {}, 'America/New_York')).toEqual([
      '2026-11-01T05:10 80',
      '2026-11-01T05:40 85',
      '2026-11-01T06:10 80',
      '2026-11-01T06:40 95',
    ]);
  });

  test('readings either side of the skipped hour are five minutes apart', async () => {
    const file = dexcomFile([
      ['2026-03-29T01:57:00', 80],
      ['2026-03-29T03:02:00', 85],
    ]);

    expect(await imported(file, { zone: 'Europe/Berlin' })).toEqual([
      '2026-03-29T00:57 80',
      '2026-03-29T01:02 85',
    ]);
  });
});
