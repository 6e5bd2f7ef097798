import { reportPage } from '@/components/trends/report/page';
import { periodOfDays } from '@/core/time';
import { launchChromium } from '@/test/support/chromium';
import { glucose, vital, weight } from '@/test/support/entries';
import { addMedication } from '@/test/support/medicines';
import { setUpServer } from '@/test/support/server';
import { daysAgo, memberWith, sensorTrace } from '@/test/support/trends';

const server = setUpServer();
const period = periodOfDays('2027-02-25', '2027-03-10', 'UTC');
let browser;

beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

async function printReport(member) {
  const report = await member.trend('report', period);
  const page = await browser.newPage();
  await page.setContent(reportPage({ report, person: member.user, period, today: '2027-03-10' }));
  const pdf = await page.pdf({ format: 'Letter' });
  return {
    text: await page.innerText('body'),
    pages: pdf.toString('latin1').match(/\/Type \/Page\b/g).length,
  };
}

test("glucose is in the member's unit", async () => {
  const { text } = await printReport(
    await memberWith(server, [glucose(63)], { glucoseUnit: 'mmol/L' }),
  );

  expect(text).toContain('3.5 mmol/L');
  expect(text).not.toContain('mg/dL');
});

test('what a member typed stays text', async () => {
  const member = await memberWith(server, [], { name: '<b>Ann</b> & "Bo"' });
  await addMedication(member, { name: '</table><!--', dose: '&lt;5 mg' });

  const { text } = await printReport(member);

  expect(text).toContain('<b>Ann</b> & "Bo"');
  expect(text).toContain('</table><!--\t&lt;5 mg');
});

test('without glucose the report is one page', async () => {
  expect((await printReport(await memberWith(server, [weight(82)]))).pages).toBe(1);
});

test.each([10, 50])(
  'with many lows, every vital and %i medicines it is two pages',
  async (count) => {
    const member = await memberWith(server, [
      ...sensorTrace({ from: period.from, hours: 324, mgdlAt: (index) => 50 + 4 * (index % 70) }),
      weight(83, { takenAt: daysAgo(5) }),
      weight(82),
      vital('bp', [120, 80]),
      vital('heartRate', [70]),
      vital('hba1c', [7]),
    ]);
    for (let added = 0; added < count; added++) {
      await addMedication(member, {
        name: 'Metformin extended release',
        schedule: ['08:00', '13:00', '19:00'],
      });
    }

    expect((await printReport(member)).pages).toBe(2);
  },
);
