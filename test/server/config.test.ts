import { configSchema, readSettings } from '@/server/config';

const BASICS = {
  DATABASE_URL: 'postgres://db/evenkeel',
  OIDC_ISSUER: 'https://id.example.org',
  OIDC_CLIENT_ID: 'evenkeel',
  CONTACT_EMAIL: 'help@example.org',
};
const reading = (env) => () => readSettings(configSchema, env);

test('one message names every setting that is missing', () => {
  expect(reading({})).toThrow(
    /DATABASE_URL.*OIDC_ISSUER.*OIDC_CLIENT_ID.*CONTACT_EMAIL.*TLS_CERT_FILE/s,
  );
});

test.each([
  ['neither TLS nor a proxy', {}, 'TLS_PROXY'],
  [
    'a certificate without its key',
    { TLS_CERT_FILE: 'package.json', TLS_PROXY: '127.0.0.1' },
    'TLS_KEY_FILE',
  ],
  [
    'a certificate that is not there',
    { TLS_CERT_FILE: 'no.pem', TLS_KEY_FILE: 'no.pem' },
    'no such file',
  ],
  ['a proxy that is no address', { TLS_PROXY: 'true' }, 'list IP addresses'],
  [
    'a provider in the clear',
    { TLS_PROXY: '127.0.0.1', OIDC_ISSUER: 'http://localhost.example.org' },
    'must be an https address',
  ],
])('%s is refused', (_name, env, words) => {
  expect(reading({ ...BASICS, ...env })).toThrow(words);
});

test('a blank setting takes its default', () => {
  expect(reading({ ...BASICS, TLS_PROXY: '127.0.0.1', PORT: '' })()).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8443,
  });
});
