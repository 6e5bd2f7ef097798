import cors from '@fastify/cors';
import { devAi } from '@/dev/ai';
import { databaseUrl, openDevDatabase } from '@/dev/database';
import { devIdentity } from '@/dev/identity';
import { startIdentityProvider } from '@/dev/identityProvider';
import { seedOnce } from '@/dev/seed';
import { serverStandIns } from '@/dev/serverStandIns';
import { buildServer } from '@/server/app';
import { JOBS } from '@/server/features';
import { startJobs } from '@/server/jobs/worker';

export const LOOPBACK = '127.0.0.1';

const port = Number(process.env.PORT ?? 4000);

/** Starts the API with its stand-ins and demo data, and gives its address. */
export async function startDevServer(host: string): Promise<string> {
  const db = await openDevDatabase();
  const now = (): Date => new Date();
  await seedOnce(db, now());

  const identity = devIdentity(await startIdentityProvider(host, 0));
  const services = {
    db,
    databaseUrl,
    now,
    identity,
    ai: devAi(),
    ...serverStandIns,
  };
  const server = await buildServer(services, {
    logger: { level: 'warn' },
    // The browser preview is served by Metro, from another origin.
    prepare: async (api) => {
      await api.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
    },
  });
  await startJobs(JOBS, services, server.log);
  return server.listen({ host, port });
}
