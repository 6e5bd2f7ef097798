import { eventually, expectToSee, fill, tap } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

test('7.0 mmol/L reads back as typed and is stored as 126 mg/dL', async () => {
  const member = await server.member({ glucoseUnit: 'mmol/L' });
  await phone.openAs(member);

  await tap('Log glucose');
  await fill('Reading', '7.0');
  await tap('Save');
  await tap('History');

  await expectToSee('7.0 mmol/L');
  await eventually(async () =>
    expect(await member.entries()).toMatchObject([{ value: { mgdl: 126 } }]),
  );
});
