import { build } from 'esbuild';
import { launchChromium } from '@/test/support/chromium';
import { hostedSession, startingConsult } from '@/test/support/consults';
import { setUpSecondServer } from '@/test/support/secondServer';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const second = setUpSecondServer(server);
let browser;
let script;

beforeAll(async () => {
  const bundle = await build({
    entryPoints: ['test/support/callPage.ts'],
    bundle: true,
    write: false,
  });
  script = bundle.outputFiles[0].text;
  browser = await launchChromium([
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    '--allow-loopback-in-peer-connection',
    '--disable-features=WebRtcHideLocalIpsWithMdns,MediaRouter',
  ]);
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => browser.close());

async function joinInPage({ url }, person, roomId) {
  const page = await browser.newPage({ bypassCSP: true });
  await page.goto(`${url}/health`);
  await page.addScriptTag({ content: script });
  const { data: room } = await person.get(`/v1/rooms/${roomId}`);
  await page.evaluate((entry) => window.join(entry), { token: person.token, room });
  return page;
}

const framesIn = (page) =>
  expect.poll(() => page.evaluate(() => window.framesReceived()), { timeout: 20_000 });

test('in a consult across two servers, frames arrive both ways', async () => {
  const { member, coach, consult } = await startingConsult(server);

  const pages = await Promise.all([
    joinInPage(server, member, consult.roomId),
    joinInPage(second, coach, consult.roomId),
  ]);

  for (const page of pages) await framesIn(page).toBeGreaterThan(5);
});

test('viewers who come before and after the host get frames, and send nothing', async () => {
  const { host, session } = await hostedSession(server);

  const early = await joinInPage(second, await server.member(), session.roomId);
  await joinInPage(server, host, session.roomId);
  const late = await joinInPage(server, await server.member(), session.roomId);

  for (const viewer of [early, late]) {
    await framesIn(viewer).toBeGreaterThan(5);
    expect(await viewer.evaluate(() => window.directions())).toEqual(['recvonly', 'recvonly']);
    expect(await viewer.evaluate(() => window.state.ownStream)).toBeNull();
  }
});
