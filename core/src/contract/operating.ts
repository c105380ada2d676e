import { z } from 'zod';
import { endpoint } from './endpoint';

export const operatingEndpoints = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    audience: 'open',
    summary: 'Answer 200 while this process can reach the database, and 503 when it cannot',
    answer: z.object({ healthy: z.boolean() }),
  }),
  description: endpoint({
    method: 'GET',
    path: '/openapi.json',
    audience: 'open',
    summary: 'Describe this API in OpenAPI 3.1',
    answer: z.looseObject({ openapi: z.string() }),
  }),
};
