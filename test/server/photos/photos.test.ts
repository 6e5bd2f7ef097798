import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { photoIdOf } from '@/core/photos/photo';
import { meal } from '@/test/support/entries';
import { drawing, jpeg, upload } from '@/test/support/photos';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const statusFor = async (viewer, photoUrl) => (await viewer.get(photoUrl)).status;

async function asServed(bytes) {
  const member = await server.member();
  const { photoUrl } = (await upload(member, bytes)).data;
  return sharp((await member.get(photoUrl, { responseType: 'arraybuffer' })).data).metadata();
}

async function loggedPhoto() {
  const { member, coach } = await server.memberWithCoach();
  const { photoUrl } = (await upload(member, await jpeg())).data;
  const entry = meal('Dal', 30, { photoUrl });
  await member.log(entry);
  return { member, coach, photoUrl, entry };
}

test('no GPS tag survives', async () => {
  const tagged = await drawing()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();

  expect((await sharp(tagged).metadata()).exif).toBeDefined();
  expect((await asServed(tagged)).exif).toBeUndefined();
});

test('a large photo taken sideways is served small and upright', async () => {
  const sideways = await drawing(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect(await asServed(sideways)).toMatchObject({ width: 960, height: 1280 });
});

test.each(['png', 'webp'])('a %s is served as a JPEG', async (format) => {
  expect((await asServed(await drawing().toFormat(format).toBuffer())).format).toBe('jpeg');
});

test.each(['just words', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
  '%j is refused as not a photo',
  async (text) => {
    expect((await upload(await server.member(), Buffer.from(text))).data.code).toBe('not_an_image');
  },
);

test('over 10 MB is refused from its headers, before the body is sent', async () => {
  const member = await server.member();
  const headers = { 'Content-Type': 'image/jpeg', 'Content-Length': 10 * 1024 * 1024 + 1 };

  const { data } = await member.put(`/v1/photos/${randomUUID()}`, await jpeg(), { headers });

  expect(data.message).toBe('That is too large. The limit is 10 MB.');
});

test("the member's coach sees a photo that is on an entry", async () => {
  const { coach, photoUrl } = await loggedPhoto();

  expect(await statusFor(coach, photoUrl)).toBe(200);
});

test('the coach does not see one that is only a draft', async () => {
  const { member, coach } = await server.memberWithCoach();

  expect(await statusFor(coach, (await upload(member, await jpeg())).data.photoUrl)).toBe(404);
});

test('the coach does not see it once logs are no longer shared', async () => {
  const { member, coach, photoUrl } = await loggedPhoto();

  await member.patch('/v1/me', { sharesLogs: false });

  expect(await statusFor(coach, photoUrl)).toBe(404);
});

test('another member does not see it, even from an entry of their own', async () => {
  const { photoUrl } = await loggedPhoto();
  const other = await server.member();

  await other.log(meal('Dal', 30, { photoUrl }));

  expect(await statusFor(other, photoUrl)).toBe(404);
});

test('a photo that an entry shows is not deleted', async () => {
  const { member, photoUrl } = await loggedPhoto();

  await member.delete(`/v1/photos/${photoIdOf(photoUrl)}`);

  expect(await statusFor(member, photoUrl)).toBe(200);
});

test('a photo is deleted with its entry', async () => {
  const { member, photoUrl, entry } = await loggedPhoto();

  await member.delete(`/v1/entries/${entry.id}`);

  expect(await statusFor(member, photoUrl)).toBe(404);
});
