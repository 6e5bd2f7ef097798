import { photoIdOf } from '@/core/photos/photo';
import { SILENT_WAV_BASE64 } from '@/dev/standIns/recorder';
import { jpeg, upload } from '@/test/support/photos';
import { setUpServer } from '@/test/support/server';

const typed = (member, text, fields) => member.post('/v1/drafts/text', { text, ...fields });
const spoken = (member, bytes = Buffer.from(SILENT_WAV_BASE64, 'base64')) =>
  member.post('/v1/drafts/voice', bytes, { headers: { 'Content-Type': 'audio/wav' } });

async function photographed(member, owner = member) {
  const { photoUrl } = (await upload(owner, await jpeg())).data;
  return member.post('/v1/drafts/photo', { photoId: photoIdOf(photoUrl) });
}

describe('with no AI set', () => {
  const server = setUpServer({ services: () => ({ ai: null }) });

  test('a short phrase is read as of when and where it was typed', async () => {
    const captured = { capturedAt: '2027-03-08T01:00:00Z', zone: 'Asia/Kolkata' };

    const { data } = await typed(await server.member(), 'glucose 140 yesterday 9pm', captured);

    expect(data.drafts).toEqual([
      {
        type: 'glucose',
        takenAt: '2027-03-07T15:30:00.000Z',
        value: { mgdl: 140, context: 'random' },
      },
    ]);
  });

  test.each([
    ['120', 'which_type'],
    ['bg 900', 'invalid'],
    [' ', 'invalid'],
    ['dal and rice', 'ai_unavailable'],
  ])('%j is refused as %s', async (text, code) => {
    expect((await typed(await server.member({ aiConsent: true }), text)).data.code).toBe(code);
  });
});

describe('with an AI', () => {
  const server = setUpServer();

  test.each([
    ['text', (member) => typed(member, 'dal and rice')],
    ['photo', photographed],
    ['recording', spoken],
  ])('no %s reaches it without consent', async (_, send) => {
    expect((await send(await server.member())).data.code).toBe('ai_consent_needed');
  });

  test('a recording is transcribed and then read', async () => {
    const { data } = await spoken(await server.member({ aiConsent: true }));

    expect(data).toMatchObject({
      transcript: 'Blood sugar 112 before lunch.',
      drafts: [{ value: { mgdl: 112, context: 'pre-meal' } }],
    });
  });

  test('a file that is not a recording is refused', async () => {
    const { data } = await spoken(await server.member({ aiConsent: true }), await jpeg());

    expect(data.code).toBe('not_a_recording');
  });

  test("another member's photo is not estimated", async () => {
    const reply = await photographed(
      await server.member({ aiConsent: true }),
      await server.member(),
    );

    expect(reply.status).toBe(404);
  });
});
