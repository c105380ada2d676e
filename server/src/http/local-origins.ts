import { serverTimeHeader } from '@dwj/core/contract/endpoint';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

const localOrigin = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Expo's development server serves the web app from another local port. */
export async function allowLocalOrigins(app: FastifyInstance) {
  await app.register(cors, {
    origin: async (origin?: string) => localOrigin.test(origin ?? ''),
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: [serverTimeHeader, 'etag', 'retry-after'],
  });
}
