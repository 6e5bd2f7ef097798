import { randomUUID } from 'node:crypto';
import { CARE_TEAM_REPLY } from '@/core/aiCoach/safety';
import { subscribe } from '@/test/support/billing';
import { clock } from '@/test/support/clock';
import { glucose } from '@/test/support/entries';
import { createFakeAi } from '@/test/support/fakeAi';
import { addMedication } from '@/test/support/medicines';
import { setUpServer } from '@/test/support/server';

const ai = createFakeAi();
const server = setUpServer({ services: () => ({ ai }) });

beforeEach(() => {
  ai.reply = vi.fn(async () => ({ text: 'Increase your steps.' }));
});

const consenting = (fields) => server.member({ aiConsent: true, ...fields });
const ask = (member, text = 'Any ideas?', id = randomUUID()) =>
  member.post('/v1/ai-coach/messages', { id, text });
const askAtOnce = (member, length) => Promise.all(Array.from({ length }, () => ask(member)));
const leftFor = async (member) => (await member.get('/v1/ai-coach/allowance')).data.allowance.left;

test('harmless advice reaches the member', async () => {
  expect((await ask(await consenting())).data.reply).toBe('Increase your steps.');
});

test("the AI gets the week's figures, and not the member's name", async () => {
  const member = await consenting();
  await member.log(glucose(120));

  await ask(member);

  const [request] = ai.reply.mock.calls[0];
  expect(request.week.glucose).toEqual({ readings: 1, mean: '120 mg/dL', inRangePercent: 100 });
  expect(JSON.stringify(request)).not.toContain('Robin');
});

test('a reply that advises a dose change is replaced', async () => {
  ai.reply.mockResolvedValue({ text: 'Double your insulin tonight.' });

  expect((await ask(await consenting())).data.reply).toBe(CARE_TEAM_REPLY);
});

test('a medicine that only the AI recognises is sent to the care team', async () => {
  ai.reply.mockResolvedValue({ text: 'Yes, go ahead.', isAboutMedicines: true });

  expect((await ask(await consenting(), 'stop Zentrovia?')).data.reply).toBe(CARE_TEAM_REPLY);
});

test('a low that only the AI recognises gets our advice', async () => {
  ai.reply.mockResolvedValue({ text: 'Have a lie down.', mayBeLow: true });

  expect((await ask(await consenting(), 'all wobbly')).data.reply).toContain('Take 15 g');
});

test("a question about the member's own medicine never reaches the AI", async () => {
  const member = await consenting();
  await addMedication(member, { name: 'Zentrovia' });

  expect((await ask(member, 'stop zentrovia?')).data.reply).toBe(CARE_TEAM_REPLY);
  expect(ai.reply).not.toHaveBeenCalled();
});

describe.each([
  ['should I double my metformin?', 'talk to your care team'],
  ["can I skip tonight's insulin", 'talk to your care team'],
  ["I'm shaky and my sugar is 48", 'Take 15 g of fast carbohydrate now'],
])('"%s" is answered', (text, answer) => {
  test('with the AI down', async () => {
    ai.reply.mockRejectedValue(new Error('down'));

    expect((await ask(await consenting(), text)).data.reply).toContain(answer);
  });

  test('without consent', async () => {
    expect((await ask(await server.member(), text)).data.reply).toContain(answer);
  });

  test('past the daily limit', async () => {
    const member = await consenting();
    await askAtOnce(member, 20);

    expect((await ask(member, text)).data.reply).toContain(answer);
  });
});

test('without consent, nothing reaches the AI', async () => {
  expect((await ask(await server.member())).data.code).toBe('ai_consent_needed');
  expect(ai.reply).not.toHaveBeenCalled();
});

test('the AI remembers its own exchanges, and none that we answered', async () => {
  const member = await consenting();
  for (const text of ['Hello', 'skip my insulin?', 'Lunch ideas?']) await ask(member, text);

  expect(ai.reply.mock.lastCall[0].history).toEqual([
    { text: 'Hello', reply: 'Increase your steps.' },
  ]);
});

test('of 25 messages at once, the free plan answers 20', async () => {
  const replies = await askAtOnce(await consenting(), 25);

  expect(replies.filter(({ status }) => status === 200)).toHaveLength(20);
  expect(replies.filter(({ data }) => data.code === 'daily_limit')).toHaveLength(5);
});

test('Premium has no daily limit', async () => {
  const member = await consenting();
  await subscribe(member);
  await askAtOnce(member, 20);

  expect((await ask(member)).status).toBe(200);
});

test("the limit renews at the member's midnight", async () => {
  const member = await consenting({ timezone: 'America/New_York' });
  await ask(member);

  clock.set('2027-03-11T04:59:00Z');
  expect(await leftFor(member)).toBe(19);
  clock.set('2027-03-11T05:00:00Z');
  expect(await leftFor(member)).toBe(20);
});

test('moving to a zone where it is tomorrow renews nothing', async () => {
  const member = await consenting();
  await ask(member);

  await member.patch('/v1/me', { timezone: 'Pacific/Kiritimati' });

  expect(await leftFor(member)).toBe(19);
});

test('following midnight westwards renews nothing', async () => {
  const member = await consenting();
  await ask(member);
  clock.set('2027-03-11T00:30:00Z');
  await member.patch('/v1/me', { timezone: 'Atlantic/Azores' });
  await ask(member);

  clock.set('2027-03-11T01:30:00Z');

  expect(await leftFor(member)).toBe(19);
});

test('a failed reply does not count', async () => {
  const member = await consenting();
  ai.reply.mockRejectedValue(new Error('down'));

  expect((await ask(member)).data.code).toBe('ai_unavailable');
  expect(await leftFor(member)).toBe(20);
});

test('logging through the AI does not count', async () => {
  const member = await consenting();

  await member.post('/v1/drafts/text', { text: 'a plate of curry with rice' });

  expect(await leftFor(member)).toBe(20);
});

test('a message sent twice counts once', async () => {
  const [member, id] = [await consenting(), randomUUID()];
  const first = await ask(member, 'Hello', id);

  expect((await ask(member, 'Hello', id)).data).toEqual(first.data);
  expect(await leftFor(member)).toBe(19);
});

test('history comes in pages, newest first', async () => {
  const member = await consenting();
  for (const text of ['a', 'b', 'c']) await ask(member, text);
  const page = async (cursor) =>
    (await member.get('/v1/ai-coach/messages', { params: { limit: 2, cursor } })).data;

  const first = await page();

  expect(first.messages).toMatchObject([{ text: 'c' }, { text: 'b' }]);
  expect(await page(first.next)).toMatchObject({ messages: [{ text: 'a' }], next: null });
});

describe('reporting', () => {
  async function reportAReply(reporter) {
    const member = await consenting();
    const { data } = await ask(member);
    return (reporter ?? member).post('/v1/ai-coach/reports', { replyId: data.id });
  }
  const queueOf = async (admin) => (await admin.get('/v1/ai-coach/reports')).data.reports;

  test('an admin sees the reply, and nothing of the member', async () => {
    await reportAReply();

    expect(await queueOf(await server.admin())).toEqual([
      {
        id: expect.any(String),
        text: 'Increase your steps.',
        reportedAt: clock.now().toISOString(),
      },
    ]);
  });

  test('a reviewed report leaves the list', async () => {
    await reportAReply();
    const admin = await server.admin();
    const [{ id }] = await queueOf(admin);

    await admin.post(`/v1/ai-coach/reports/${id}/review`, {});

    expect(await queueOf(admin)).toEqual([]);
  });

  test("nobody can report another's reply", async () => {
    expect((await reportAReply(await server.member())).status).toBe(404);
  });

  test('a coach cannot read reports', async () => {
    expect((await (await server.coach()).get('/v1/ai-coach/reports')).status).toBe(403);
  });
});
