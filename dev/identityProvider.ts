import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  OAuth2Issuer,
  OAuth2Service,
  type MutableRedirectUri,
  type MutableToken,
} from 'oauth2-mock-server';
import type { Provider } from '@/core/accounts/session';
import { LOGINS } from '@/dev/logins';

export interface DevProvider extends Provider {
  signer: OAuth2Issuer;
  close: () => void;
}

function queryOf(request: IncomingMessage): URLSearchParams {
  return new URLSearchParams(request.url?.split('?')[1]);
}

function loginPage(query: URLSearchParams): string {
  const links = Object.entries(LOGINS).map(
    ([login, about]) => `<a href="?${query}&login=${login}"><b>${login}</b><br>${about}</a>`,
  );
  return `<!doctype html><meta name="viewport" content="width=device-width"><title>Test logins</title>
    <style>body{font:16px system-ui;margin:24px}a{display:block;margin:8px 0;padding:12px;border:1px solid #ccc;border-radius:12px;color:inherit;text-decoration:none}</style>
    <h1>Test logins</h1>${links.join('')}`;
}

/** An OpenID Connect provider that lists the test logins and asks for no password. */
export async function startIdentityProvider(host: string, port: number): Promise<DevProvider> {
  const signer = new OAuth2Issuer();
  await signer.keys.generate('ES256');
  const service = new OAuth2Service(signer);

  const loginOfCode = new Map<string | null, string | null>();
  service.on('beforeAuthorizeRedirect', ({ url }: MutableRedirectUri, request: IncomingMessage) => {
    loginOfCode.set(url.searchParams.get('code'), queryOf(request).get('login'));
  });
  service.on(
    'beforeTokenSigning',
    ({ payload }: MutableToken, { body }: { body: { code: string; code_verifier?: string } }) => {
      // The library checks a PKCE verifier only if one is sent. Without one, the token names nobody.
      payload.sub = body.code_verifier ? (loginOfCode.get(body.code) ?? undefined) : undefined;
    },
  );

  const server = createServer((request, response) => {
    const query = queryOf(request);
    if (request.url?.startsWith('/authorize') && !query.has('login')) {
      response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(loginPage(query));
    } else {
      service.requestHandler(request, response);
    }
  });
  await once(server.listen(port, host), 'listening');

  signer.url = `http://${host}:${(server.address() as AddressInfo).port}`;
  return {
    issuer: signer.url,
    clientId: 'evenkeel',
    signer,
    close: () => server.close().closeAllConnections(),
  };
}
