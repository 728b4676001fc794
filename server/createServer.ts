import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import type { ServerConfig } from './config';
import { openDatabase } from './database';
import { handleError } from './handleError';
import { migrateDatabase } from './migrateDatabase';
import { createPostgresRanking } from './postgresRanking';
import { registerRateLimits } from './rateLimits';
import { registerRankingRoutes } from './routes';

/** Time allowed to receive one whole request. */
const REQUEST_TIMEOUT_MS = 10_000;

/** Migrates the database and returns the server, ready to listen. Closing it closes the pool. */
export async function createServer(
  config: ServerConfig,
  getDate: () => Date = () => new Date(),
): Promise<FastifyInstance> {
  await migrateDatabase(config.DATABASE_URL);

  const app = Fastify({
    bodyLimit: config.BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
    frameworkErrors: handleError,
    logger: {
      level: config.LOG_LEVEL,
      serializers: {
        // A URL can contain a playerId, so the route pattern is logged in its place.
        req: request => ({
          method: request.method,
          url: request.routeOptions.url,
        }),
      },
    },
  });

  // The message alone: pg attaches its client, with the connection settings, to this error.
  const database = openDatabase(
    config.DATABASE_URL,
    config.DATABASE_POOL_SIZE,
    error =>
      app.log.warn(`Idle PostgreSQL connection failed: ${error.message}`),
  );
  app.addHook('onClose', () => database.close());

  app.setErrorHandler(handleError);
  // Fastify's default handler logs the URL.
  app.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ code: 'unknown_route', message: 'No such route' }),
  );
  app.addHook('onSend', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
    if (!app.server.listening) {
      // A keep-alive connection that was busy at shutdown would otherwise delay the exit.
      reply.header('Connection', 'close');
    }
  });
  await app.register(cors, {
    origin: config.ALLOWED_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  await registerRateLimits(app, config);

  app.get('/health', async () => {
    await database.runQuery('SELECT 1');
    return { status: 'ok' };
  });
  registerRankingRoutes(app, createPostgresRanking(database, getDate), getDate);
  return app;
}
