import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { SILENT_WAV_BASE64 } from '@/dev/standIns/recorder';
import { askAiFor } from '@/server/ai/ask';
import { aiFromSettings, aiSettingsSchema } from '@/server/ai/openAiCompatible';
import { completion, json, setUpAiServer } from '@/test/support/aiServer';
import { NOW } from '@/test/support/clock';
import { jpeg, upload } from '@/test/support/photos';
import { setUpServer } from '@/test/support/server';

const ai = setUpAiServer();
const adapter = (settings) =>
  aiFromSettings({ AI_BASE_URL: ai.url, AI_MODEL: 'words', AI_VISION_MODEL: 'eyes', ...settings });
const server = setUpServer({ services: () => ({ ai: adapter() }) });

const consenting = () => server.member({ aiConsent: true });
const draftsOf = async (text) =>
  (await (await consenting()).post('/v1/drafts/text', { text })).data;
const answering = (...drafts) => completion(JSON.stringify({ drafts }));
const low = {
  type: 'glucose',
  takenAt: NOW,
  value: { mgdl: 48, context: 'random' },
  note: 'shaky',
};

test("a sentence comes back as the AI's drafts", async () => {
  ai.respond = answering(low);

  expect(await draftsOf('sugar 48 and shaky')).toEqual({ drafts: [low] });
});

test('a short phrase never reaches the AI', async () => {
  await draftsOf('bg 112');

  expect(ai.requests).toEqual([]);
});

test('a photo goes to the vision model', async () => {
  const items = [{ name: 'Dal', grams: 240, carbsG: 40, kcal: 300 }];
  ai.respond = completion(JSON.stringify({ items }));
  const [member, photoId] = [await consenting(), randomUUID()];
  await upload(member, await jpeg(), photoId);

  const { data } = await member.post('/v1/drafts/photo', { photoId });

  expect(data.drafts).toMatchObject([{ type: 'meal', value: { items } }]);
  expect(ai.requests[0].body).toMatch(/"model":"eyes".*data:image\/jpeg;base64,/);
});

test('words that were heard are kept when reading them fails', async () => {
  ai.respond = (response, { url }) =>
    (url === '/v1/audio/transcriptions' ? json({ text: 'a big lunch' }) : completion('Hm'))(
      response,
    );
  const member = await consenting();

  const { data } = await member.post('/v1/drafts/voice', Buffer.from(SILENT_WAV_BASE64, 'base64'));

  expect(data).toEqual({ drafts: [], transcript: 'a big lunch' });
});

test.each([
  ['an error', (response) => response.writeHead(500).end()],
  ['a web page', (response) => response.end('<html>')],
  ['prose', completion('Sure! Here you go.')],
  ['a cut connection', (response) => response.destroy()],
])('%s makes the AI unavailable, without a retry', async (_, respond) => {
  ai.respond = respond;

  expect((await draftsOf('a big lunch')).code).toBe('ai_unavailable');
  expect(ai.requests).toHaveLength(1);
});

test.each([
  ['no drafts', answering()],
  [
    'an impossible reading beside a good one',
    answering(low, { ...low, value: { mgdl: 4800, context: 'random' } }),
  ],
  ['a time in the future', answering({ ...low, takenAt: '2027-03-11T12:00:00Z' })],
  [
    'a medicine that the member does not have',
    answering({
      type: 'medicine',
      takenAt: NOW,
      value: { medicationId: randomUUID(), dose: '1', status: 'taken' },
    }),
  ],
])('an answer with %s is not used', async (_, respond) => {
  ai.respond = respond;

  expect((await draftsOf('a big lunch')).code).toBe('not_understood');
});

test.each([
  ['before its headers', () => {}],
  [
    'in the middle of its answer',
    (response) => response.writeHead(200, { 'content-type': 'application/json' }).write('{'),
  ],
])('a server that stalls %s is given up on at the deadline', async (_, respond) => {
  ai.respond = respond;
  const ask = askAiFor({ aiConsent: true }, adapter(), 200);

  const asked = ask(z.unknown(), (client, signal) => client.estimateMeal(Buffer.from(''), signal));

  await expect(asked).rejects.toMatchObject({ code: 'ai_unavailable' });
});

test.each([
  [undefined, undefined],
  ['secret', 'Bearer secret'],
])('with the key %s, the Authorization header is %s', async (AI_API_KEY, header) => {
  ai.respond = completion('{}');

  await adapter({ AI_API_KEY }).estimateMeal(Buffer.from(''), AbortSignal.timeout(5000));

  expect(ai.requests[0].headers.authorization).toBe(header);
});

test.each([{}, { AI_BASE_URL: '' }])('the settings %j give no AI', (settings) => {
  expect(aiFromSettings(aiSettingsSchema.parse(settings))).toBeNull();
});

test('an address without a model is refused', () => {
  expect(aiSettingsSchema.safeParse({ AI_BASE_URL: ai.url }).error.message).toMatch('set AI_MODEL');
});

test("a message to the AI coach goes as the user's turn, and comes back as its reply", async () => {
  ai.respond = completion(JSON.stringify({ text: 'Try eggs.', isAboutMedicines: false }));
  const question = { id: randomUUID(), text: 'Breakfast ideas?' };

  const { data } = await (await consenting()).post('/v1/ai-coach/messages', question);

  expect(data.reply).toBe('Try eggs.');
  expect(ai.requests[0].body).toContain('{"role":"user","content":"Breakfast ideas?"}');
});
