import { once } from 'node:events';
import { openIdProvider } from '@/server/accounts/identity';
import { aiFromSettings } from '@/server/ai/openAiCompatible';
import { buildServer } from '@/server/app';
import { relayFromSettings } from '@/server/calls/relay';
import { runCommand } from '@/server/command';
import { configSchema, readSettings } from '@/server/config';
import { connect } from '@/server/database/connect';
import { migrate } from '@/server/database/migrate';
import { JOBS } from '@/server/features';
import { encryptedTransport } from '@/server/http/transport';
import { startJobs } from '@/server/jobs/worker';
import type { ServerServices } from '@/server/services';

runCommand(async () => {
  const config = readSettings(configSchema, process.env);
  const services: ServerServices = {
    db: connect(config.DATABASE_URL),
    databaseUrl: config.DATABASE_URL,
    now: () => new Date(),
    identity: openIdProvider({ issuer: config.OIDC_ISSUER, clientId: config.OIDC_CLIENT_ID }),
    contactEmail: config.CONTACT_EMAIL,
    ai: aiFromSettings(config),
    purchaseVerifier: null,
    relay: relayFromSettings(config),
  };

  await migrate(services.db).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`The database at DATABASE_URL cannot be used: ${error.message || error.code}`);
  });

  const api = await buildServer(services, { ...encryptedTransport(config), logger: true });
  const stopJobs = await startJobs(JOBS, services, api.log);
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await api.listen({ host: config.HOST, port: config.PORT });

  await stopSignal;
  api.log.info('finishing requests and jobs');
  await Promise.all([api.close(), stopJobs()]);
  await services.db.destroy();
});
