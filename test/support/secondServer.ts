import { buildServer } from '@/server/app';

/** Call after setUpServer, for another instance of the API on the same database. */
export function setUpSecondServer(server, overrides = {}) {
  const second = {};
  beforeAll(async () => {
    second.api = await buildServer(
      { ...server.services, ...overrides },
      { fastify: { forceCloseConnections: true } },
    );
    second.url = await second.api.listen({ host: '127.0.0.1', port: 0 });
  });
  afterAll(() => second.api.close());
  return second;
}
