import { execSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { globalAgent } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { startIdentityProvider } from '@/dev/identityProvider';
import { createEmptyDatabase } from '@/test/support/database';
import { peopleOf } from '@/test/support/people';
import { freePort, startNode } from '@/test/support/processes';

/** Makes a certificate for loopback, which this process then trusts. */
async function writeCertificate(folder) {
  const extensions = [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }];
  const pems = await generate([{ name: 'commonName', value: 'localhost' }], {
    algorithm: 'sha256',
    extensions,
  });
  const files = { TLS_CERT_FILE: join(folder, 'cert.pem'), TLS_KEY_FILE: join(folder, 'key.pem') };
  writeFileSync(files.TLS_CERT_FILE, pems.cert);
  writeFileSync(files.TLS_KEY_FILE, pems.private);
  globalAgent.options.ca = pems.cert;
  return files;
}

/** Call at the top of a test file. Each test gets an empty database, and can start the built server on it. */
export function setUpProduction() {
  const folder = mkdtempSync(join(tmpdir(), 'evenkeel-'));
  const running = [];
  let settings;

  const production = {
    async start({ port, database = production.database } = {}) {
      port ??= await freePort();
      const instance = await startNode(
        ['build/main.mjs'],
        { ...settings, PORT: port, DATABASE_URL: database.url },
        'listening',
      );
      running.push(instance);
      const url = `https://127.0.0.1:${port}`;
      return { ...instance, ...peopleOf({ db: database.db, url }, () => new Date()), url, port };
    },
  };

  beforeAll(async () => {
    execSync('npm run build', { stdio: 'pipe' });
    production.provider = await startIdentityProvider('127.0.0.1', 0);
    const { issuer, clientId } = production.provider;
    settings = {
      ...(await writeCertificate(folder)),
      HOST: '127.0.0.1',
      OIDC_ISSUER: issuer,
      OIDC_CLIENT_ID: clientId,
      CONTACT_EMAIL: 'help@example.org',
    };
  });

  beforeEach(async () => {
    production.database = await createEmptyDatabase();
  });

  afterEach(async () => {
    await Promise.all(running.splice(0).map((instance) => instance.stop('SIGKILL')));
    await production.database.drop();
  });

  afterAll(() => {
    production.provider.close();
    rmSync(folder, { recursive: true });
  });

  return production;
}
