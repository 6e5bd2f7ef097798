import { encryptedTransport } from '@/server/http/transport';
import { secureApiUrl } from '@/services/apiUrl';
import { setUpServer } from '@/test/support/server';
import { openSocket } from '@/test/support/sockets';

const asProxied = { headers: { 'x-forwarded-proto': 'https' } };

describe('behind a proxy on this machine', () => {
  const server = setUpServer({ options: encryptedTransport({ TLS_PROXY: ['127.0.0.1'] }) });

  test('what the proxy received over https is answered', async () => {
    expect((await (await server.member()).get('/v1/me', asProxied)).status).toBe(200);
  });

  test('a plain request is refused', async () => {
    expect((await (await server.member()).get('/v1/me')).data.code).toBe('https_required');
  });

  test('a plain socket is refused', async () => {
    await expect(openSocket(server, await server.member())).rejects.toThrow('only over https');
  });
});

describe('behind a proxy at another address', () => {
  const server = setUpServer({ options: encryptedTransport({ TLS_PROXY: ['127.0.0.9'] }) });

  test("the proxy's header is not believed from anyone else", async () => {
    expect((await (await server.member()).get('/v1/me', asProxied)).data.code).toBe(
      'https_required',
    );
  });
});

test.each([undefined, 'http://api.example.org'])(
  'the production app does not take the address %s',
  (address) => {
    expect(() => secureApiUrl(address)).toThrow('https address');
  },
);
