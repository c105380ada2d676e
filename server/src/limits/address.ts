import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

/** What limits by address count. One IPv6 subscriber holds a whole /64, so that counts as one. */
export const addressOf = (request: FastifyRequest) => normalizeIP(request.ip, 64);
