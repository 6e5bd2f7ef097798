import { libreFile } from '@/test/support/cgmFiles';
import { expectToSee, tap } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

async function choose(text) {
  const member = await server.member();
  const bytes = text && Uint8Array.from(Buffer.from(text)).buffer;
  phone.services.pickFile = async () => ({ name: 'export.csv', bytes });
  await phone.openAs(member, '/devices');
  await tap(/Import a sensor file/);
  await tap('Choose a file');
  return member;
}

test('a file whose dates read both ways is asked about, previewed and then saved', async () => {
  const member = await choose(
    libreFile([
      ['05-12-2026 16:00', 99],
      ['05-12-2026 16:15', 104],
    ]),
  );

  await tap('Day first');
  await expectToSee('Dec 5, 2026, 4:00 PM');
  expect(await member.entries()).toEqual([]);
  await tap('Import 2 readings');

  await expectToSee('2 readings imported');
  expect(await member.entries()).toHaveLength(2);
});

test.each([
  ['with no readings', libreFile([]), 'No readings in this file'],
  ['of another kind', '%PDF-1.7', /This is a PDF report/],
  ['that is too large', null, /over the limit of 25 MB/],
])('a file %s says so', async (_, file, message) => {
  await choose(file);

  await expectToSee(message);
});
