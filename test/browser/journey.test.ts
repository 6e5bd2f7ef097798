import { resolve } from 'node:path';
import { launchChromium } from '@/test/support/chromium';
import { createEmptyDatabase } from '@/test/support/database';
import { freePort, startNode } from '@/test/support/processes';

// Seeding and Metro's first bundle take minutes on a small, busy machine.
const START_UP_MS = 480_000;

const EXPO_STAYS_LOCAL = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  BROWSER: 'none',
  NODE_OPTIONS: `--require ${JSON.stringify(resolve('.ci/loopback-only.cjs'))}`,
};

let database, dev, browser, page;

beforeAll(async () => {
  database = await createEmptyDatabase();
  const metroPort = await freePort();
  const env = {
    ...EXPO_STAYS_LOCAL,
    NODE_ENV: 'development',
    DATABASE_URL: database.url,
    PORT: '0',
    METRO_PORT: metroPort,
  };
  dev = await startNode(['--import', 'tsx', 'dev/commands/start.ts'], env, 'Waiting on');
  browser = await launchChromium();
  page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  page.setDefaultTimeout(90_000);
  await page.goto(`http://localhost:${metroPort}`, { timeout: START_UP_MS });
}, START_UP_MS);

afterAll(async () => {
  await browser?.close();
  await dev?.stop();
  await database.drop();
});

const press = (name, role = 'button') => page.getByRole(role, { name, exact: true }).click();

test('after npm run dev, a member signs in, logs a low, is alerted and sees it in Trends', async () => {
  const [provider] = await Promise.all([page.waitForEvent('popup'), press('Sign in')]);
  await provider.getByRole('link', { name: 'priya' }).click();

  await press('Log glucose');
  await page.getByLabel('Reading').fill('55');
  await press('Save');
  await page.getByText('15 g of fast carbohydrate').waitFor();
  await press('I understand');
  await press('Trends', 'tab');

  expect(
    await page
      .getByText(/reading in range/)
      .first()
      .textContent(),
  ).toMatch('0 of 1');
}, 240_000);
