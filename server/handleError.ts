import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { RankingRefusal, type RefusalCode } from '../src/domain/ranking';
import { DatabaseUnavailableError } from './database';

const REFUSAL_STATUS: Record<RefusalCode, number> = {
  invalid_request: 400,
  name_rejected: 422,
  submission_rejected: 422,
  unknown_player: 404,
};

/** Answers every error with `{ code, message }`. Only the server's own failures are logged. */
export function handleError(
  error: Error & Partial<FastifyError>,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const sendError = (
    status: number,
    code: string,
    message: string,
  ): FastifyReply => reply.code(status).send({ code, message });

  if (error instanceof RankingRefusal) {
    return sendError(REFUSAL_STATUS[error.code], error.code, error.message);
  }
  if (error instanceof z.ZodError) {
    return sendError(400, 'invalid_request', z.prettifyError(error));
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return sendError(error.statusCode, 'invalid_request', error.message);
  }
  request.log.error({ err: error }, 'Request failed');
  return error instanceof DatabaseUnavailableError
    ? sendError(503, 'unavailable', error.message)
    : sendError(500, 'internal_error', 'Internal server error');
}
