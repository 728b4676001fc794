import {
  leaderboardSchema,
  nameRequestSchema,
  playerSchema,
  RankingRefusal,
  refusalSchema,
} from '../domain/ranking';
import { RANKING_TIMEOUT_MS, type RankingService } from './ranking';

interface RequestOptions {
  body?: object;
  bearerToken?: string | null;
}

function getPlayerPath(playerId: string): string {
  return `/players/${encodeURIComponent(playerId)}`;
}

/** Returns the HTTP client of the ranking server at `baseUrl`. */
export function createRankingClient(
  baseUrl: string,
  timeoutMs: number = RANKING_TIMEOUT_MS,
): RankingService {
  const urlPrefix = baseUrl.replace(/\/+$/, '');

  /** Resolves with the JSON body, or with null for status 204. */
  async function sendRequest(
    method: string,
    path: string,
    { body, bearerToken }: RequestOptions = {},
  ): Promise<unknown> {
    const response = await fetch(urlPrefix + path, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    // A captive portal's or proxy's HTML fails here, so it is never taken for success or refusal.
    const responseBody: unknown =
      response.status === 204 ? null : await response.json();
    if (response.ok) {
      return responseBody;
    }
    const refusal = refusalSchema.safeParse(responseBody);
    throw refusal.success
      ? new RankingRefusal(refusal.data.code, refusal.data.message)
      : new Error(`Ranking ${method} failed with status ${response.status}`);
  }

  return {
    createPlayer: async name =>
      playerSchema.parse(
        await sendRequest('POST', '/players', { body: { name } }),
      ),
    renamePlayer: async (playerId, name) =>
      nameRequestSchema.parse(
        await sendRequest('PATCH', getPlayerPath(playerId), { body: { name } }),
      ).name,
    submitWeekly: async (playerId, submission) => {
      await sendRequest('PUT', `${getPlayerPath(playerId)}/weekly`, {
        body: submission,
      });
    },
    getLeaderboard: async (query, playerId) =>
      leaderboardSchema.parse(
        await sendRequest('GET', `/leaderboard?${new URLSearchParams(query)}`, {
          bearerToken: playerId,
        }),
      ),
    deletePlayer: async playerId => {
      await sendRequest('DELETE', getPlayerPath(playerId));
    },
  };
}
