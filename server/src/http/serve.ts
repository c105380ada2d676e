import type { AnswerOf, Endpoint, ParsedRequestOf } from '@dwj/core/contract/endpoint';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Services } from '../services';
import type { Caller } from './callers';

/** Adds a module's routes under /api. */
export type Routes = (api: FastifyInstance, services: Services) => void;

type Call<E extends Endpoint> = ParsedRequestOf<E> & {
  caller: E['audience'] extends 'open' ? null : Caller;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** Serves an endpoint of the contract: its audience, input and answer are all enforced. */
export function serve<E extends Endpoint>(
  api: FastifyInstance,
  endpoint: E,
  handle: (call: Call<E>) => Promise<AnswerOf<E> | void> | AnswerOf<E>
) {
  const { method, path, audience, summary, params, query, body, answer } = endpoint;
  api.route({
    method,
    url: path,
    config: { audience },
    schema: {
      summary,
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { 200: answer },
    },
    async handler(request, reply) {
      const { params, query, body, caller } = request;
      // Fastify has checked each part against the schemas above.
      return (await handle({ params, query, body, caller, request, reply } as Call<E>)) ?? {};
    },
  });
}
