import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { MINUTE_MS } from '@/core/time';
import { ROUTES, SOCKET_FEATURES } from '@/server/features';
import type { Api } from '@/server/http/api';
import { answerError } from '@/server/http/errors';
import { guardRoutes } from '@/server/http/guard';
import { speakJson } from '@/server/http/json';
import { notFound, Refusal } from '@/server/http/refusal';
import { attachRealtime } from '@/server/realtime/attach';
import type { ServerServices } from '@/server/services';

const BODY_LIMIT_BYTES = 256 * 1024;
const SLOWEST_UPLOAD_MS = 10 * MINUTE_MS;
const REQUESTS_PER_MINUTE = 6000;

export interface ServerOptions {
  fastify?: FastifyServerOptions;
  logger?: FastifyServerOptions['logger'];
  requestsPerMinute?: number;
  /** Runs before any route is added. */
  prepare?: (api: Api) => Promise<void>;
}

export async function buildServer(
  services: ServerServices,
  options: ServerOptions = {},
): Promise<Api> {
  // A request's address can name a member and a kind of reading, so requests are not logged.
  const api = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    frameworkErrors: answerError,
    logController: new LogController({ disableRequestLogging: true }),
    logger: options.logger,
    requestTimeout: SLOWEST_UPLOAD_MS,
    ...options.fastify,
  }).withTypeProvider<ZodTypeProvider>();
  speakJson(api);
  api.setErrorHandler(answerError);
  api.setNotFoundHandler(() => {
    throw notFound('address');
  });

  attachRealtime(api, services, SOCKET_FEATURES);
  await options.prepare?.(api);
  await api.register(helmet);
  await api.register(rateLimit, {
    global: false,
    max: options.requestsPerMinute ?? REQUESTS_PER_MINUTE,
    keyGenerator: (request) => request.user?.id ?? request.ip,
    errorResponseBuilder: (_request, { after }) =>
      new Refusal(429, 'too_many_requests', `Too many requests. Try again in ${after}.`),
  });
  await api.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Evenkeel API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
  });

  // Left to itself, a phone's HTTP cache would keep health data on disk after signing out.
  api.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  guardRoutes(api, services);
  for (const addRoutes of ROUTES) addRoutes(api, services);
  return api;
}
