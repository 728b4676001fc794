import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import {
  getRankingWeek,
  leaderboardQuerySchema,
  nameRequestSchema,
  weeklySubmissionSchema,
} from '../src/domain/ranking';
import type { RankingService } from '../src/services/ranking';

interface PlayerRoute {
  Params: { playerId: string };
}

const BEARER_PREFIX_PATTERN = /^Bearer +/i;
export const authorizationSchema = z
  .string()
  .regex(BEARER_PREFIX_PATTERN, 'Expected "Authorization: Bearer <playerId>"')
  .transform(header => header.replace(BEARER_PREFIX_PATTERN, ''))
  .optional();

export function registerRankingRoutes(
  app: FastifyInstance,
  ranking: RankingService,
  getDate: () => Date,
): void {
  app.post('/players', async (request, reply) => {
    const { name } = nameRequestSchema.parse(request.body);
    return reply.code(201).send(await ranking.createPlayer(name));
  });

  app.patch<PlayerRoute>('/players/:playerId', async request => {
    const { name } = nameRequestSchema.parse(request.body);
    return { name: await ranking.renamePlayer(request.params.playerId, name) };
  });

  app.put<PlayerRoute>('/players/:playerId/weekly', async (request, reply) => {
    const submission = weeklySubmissionSchema.parse(request.body);
    await ranking.submitWeekly(request.params.playerId, submission);
    return reply.code(204).send();
  });

  app.get('/leaderboard', async request => {
    const query = leaderboardQuerySchema.parse(request.query);
    const utcDate = getDate().toISOString().slice(0, 'YYYY-MM-DD'.length);
    return ranking.getLeaderboard(
      query.kind === 'weekly'
        ? { kind: 'weekly', week: query.week ?? getRankingWeek(utcDate) }
        : query,
      authorizationSchema.parse(request.headers.authorization) ?? null,
    );
  });

  app.delete<PlayerRoute>('/players/:playerId', async (request, reply) => {
    await ranking.deletePlayer(request.params.playerId);
    return reply.code(204).send();
  });
}
