import { DAY_MS } from '@/core/time';
import { startIdentityProvider } from '@/dev/identityProvider';
import { openIdProvider } from '@/server/accounts/identity';
import { createClient } from '@/test/support/client';
import { clock } from '@/test/support/clock';
import { setUpServer } from '@/test/support/server';

const provider = await startIdentityProvider('127.0.0.1', 0);
const impostor = await startIdentityProvider('127.0.0.1', 0);
const server = setUpServer({ services: () => ({ identity: openIdProvider(provider) }) });

afterAll(() => {
  provider.close();
  impostor.close();
});

async function signIn(claims = {}, { signer } = provider) {
  const idToken = await signer.buildToken({
    scopesOrTransform: (_header, payload) =>
      Object.assign(payload, { iss: provider.issuer, sub: 'ana', aud: provider.clientId }, claims),
  });
  return server.stranger().post('/v1/auth/session', { idToken });
}

test('a first sign-in makes a member who is not onboarded', async () => {
  const { data } = await signIn();

  const me = await createClient(server.url, data.token).get('/v1/me');
  expect(me.data).toMatchObject({ role: 'member', plan: 'free', onboarded: false });
});

test('first sign-ins at once make one account', async () => {
  const replies = await Promise.all([signIn(), signIn(), signIn()]);

  expect(new Set(replies.map(({ data }) => data.user.id)).size).toBe(1);
});

test.each([
  ['another issuer', { iss: 'https://elsewhere.invalid' }],
  ['another audience', { aud: 'other-app' }],
  ['an expiry in the past', { exp: 1 }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
])('a token with %s is refused', async (_name, claims) => {
  expect((await signIn(claims)).status).toBe(401);
});

test("a token that is not signed with the provider's key is refused", async () => {
  expect((await signIn({}, impostor)).status).toBe(401);
});

test('a provider that is down is not mistaken for a bad token', async () => {
  const stopped = await startIdentityProvider('127.0.0.1', 0);
  stopped.close();

  await expect(openIdProvider(stopped).verify('any')).rejects.toMatchObject({ status: 503 });
});

test('the session token itself is never stored', async () => {
  const { data } = await signIn();

  const sessions = await server.db.selectFrom('sessions').selectAll().execute();
  expect(sessions).toHaveLength(1);
  expect(JSON.stringify(sessions)).not.toContain(data.token);
});

test('a session expires after 90 days', async () => {
  const member = await server.member();

  clock.advance(90 * DAY_MS);

  expect((await member.get('/v1/me')).status).toBe(401);
});

test('signing out ends the session', async () => {
  const member = await server.member();

  await member.delete('/v1/auth/session');

  expect((await member.get('/v1/me')).status).toBe(401);
});
