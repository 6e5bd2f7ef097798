import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { LOGINS } from '@/dev/logins';
import { LOOPBACK, startDevServer } from '@/dev/server';

const metroPort = process.env.METRO_PORT ?? '8081';

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  if (found) return found.address;
  console.error('--lan needs this computer to be on a network.');
  process.exit(1);
}

function describe(apiUrl: string, isOnLan: boolean): string {
  const phone = isOnLan
    ? 'scan the QR code below. Anyone on this network can use the test logins.'
    : 'run `npm run dev -- --lan` and scan the QR code with Expo Go';
  const logins = Object.entries(LOGINS).map(([login, about]) => `  ${login.padEnd(14)}${about}`);
  return [
    '',
    'Evenkeel is running.',
    `  Preview       http://localhost:${metroPort}`,
    `  On a phone    ${phone}`,
    `  API           ${apiUrl}`,
    `  AI            ${process.env.AI_BASE_URL ?? 'a stand-in with fixed answers. Set AI_BASE_URL and AI_MODEL for your own.'}`,
    '',
    'Press "Sign in" and pick a test login:',
    ...logins,
    '',
  ].join('\n');
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const host = values.lan ? lanAddress() : LOOPBACK;
  const apiUrl = await startDevServer(host);
  console.log(describe(apiUrl, values.lan));

  const metro = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      '--port',
      metroPort,
      values.lan ? '--lan' : '--localhost',
    ],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    },
  );
  metro.on('exit', (code) => process.exit(code ?? 0));
  process.on('SIGTERM', () => metro.kill());
}

void main();
