import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerConfig } from './config';
import { authorizationSchema } from './routes';

type RequestWithPlayerId = FastifyRequest<{ Params: { playerId?: string } }>;

function getPlayerId(request: FastifyRequest): string | null {
  const { params, headers } = request as RequestWithPlayerId;
  const bearerToken = authorizationSchema.safeParse(headers.authorization).data;
  return params.playerId ?? bearerToken ?? null;
}

/** Limits every request by address, joins by address, and a player's requests by playerId. */
export async function registerRateLimits(
  app: FastifyInstance,
  config: ServerConfig,
): Promise<void> {
  await app.register(rateLimit, { global: false, timeWindow: '1 minute' });

  const limiters = [
    app.createRateLimit({
      max: config.REQUESTS_PER_ADDRESS_PER_MINUTE,
      allowList: request => request.routeOptions.url === '/health',
    }),
    app.createRateLimit({
      max: config.JOINS_PER_ADDRESS_PER_MINUTE,
      allowList: request => request.routeOptions.url !== '/players',
    }),
    app.createRateLimit({
      max: config.REQUESTS_PER_PLAYER_PER_MINUTE,
      keyGenerator: request => getPlayerId(request) ?? '',
      allowList: request => getPlayerId(request) === null,
    }),
  ];

  app.addHook('onRequest', async (request, reply) => {
    for (const countRequest of limiters) {
      const limit = await countRequest(request);
      if (!limit.isAllowed && limit.isExceeded) {
        return reply
          .code(429)
          .header('Retry-After', limit.ttlInSeconds)
          .send({
            code: 'rate_limited',
            message: `More than ${limit.max} requests a minute`,
          });
      }
    }
  });
}
