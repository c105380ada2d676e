import type { RefusalBody } from '@dwj/core/contract/refusals';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodError } from 'zod';
import { Refusal } from '../refusal';

/** Names the first field that is wrong, and why. */
export function refuseInput({ issues: [issue] }: ZodError, whole = 'input') {
  const field = issue?.path.join('.') || whole;
  return new Refusal('bad_input', { field }, `${field}: ${issue?.message}`);
}

function toRefusal(error: FastifyError | Refusal) {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status >= 500) return new Refusal('server_fault');
  return new Refusal(status === 413 ? 'too_large' : 'bad_input', undefined, error.message);
}

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply
) {
  const { status, code, message, details } = toRefusal(error);
  if (code === 'server_fault') request.log.error(error);
  if (details?.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  return reply.status(status).send({ code, message, details } satisfies RefusalBody);
}

/** No hook runs for an address that cannot be read, so nothing else would close a socket's request. */
export const answerUnreadableAddress: typeof answerError = (error, request, reply) => {
  if (request.headers.upgrade) reply.raw.once('finish', () => request.socket.destroy());
  return answerError(error, request, reply);
};
