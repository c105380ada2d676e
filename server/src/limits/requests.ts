import { operatingEndpoints } from '@dwj/core/contract/operating';
import { minuteMs } from '@dwj/core/rules/local-time';
import type { Routes } from '../http/serve';
import { refuseUntil, secondsUntil } from '../refusal';
import { addressOf } from './address';
import { allowance } from './allowance';

/** The shared count is written once for this many requests, so most cost no query. */
export const requestsPerBatch = 20;

export const requestsPerMinute = {
  helper: 300,
  agent: 300,
  household: 6000,
  // Wide, because a carrier puts many helpers behind one address.
  address: 3000,
  // Apart from the last, or a flood of bad tokens would stop her neighbours from signing in.
  'turned-away': 600,
};
type Kind = keyof typeof requestsPerMinute;

const batchesOf = (kind: Kind) =>
  allowance({
    name: `requests-of-${kind}`,
    times: requestsPerMinute[kind] / requestsPerBatch,
    perMs: minuteMs,
  });

/** Limits each account, and each address until it signs in. Every process adds to one count. */
export const limitRequests: Routes = (api, { db, clock }) => {
  const tallies = new Map<string, { count: number; refusedUntil?: Date }>();
  const forgetting = setInterval(() => tallies.clear(), minuteMs).unref();
  api.addHook('onClose', async () => clearInterval(forgetting));

  /** Counts one request. Past the limit, gives the moment when the limit lifts. */
  async function count(kind: Kind, who: string, now: Date) {
    const key = `${kind} ${who}`;
    const tally = tallies.get(key) ?? { count: 0 };
    tallies.set(key, tally);
    if (tally.refusedUntil && tally.refusedUntil > now) return tally.refusedUntil;
    if (++tally.count % requestsPerBatch > 0) return undefined;
    return (tally.refusedUntil = await batchesOf(kind).count(db, who, now));
  }

  api.addHook('preParsing', async (request) => {
    const { caller, routeOptions } = request;
    if (routeOptions.url === api.prefix + operatingEndpoints.health.path) return;
    const now = clock.now();
    const until = await count(caller?.role ?? 'address', caller?.id ?? addressOf(request), now);
    if (until) throw refuseUntil('too_many_requests', until, now);
  });

  // A refused token never gets as far as the hook above. Its answer keeps the code `signed_out`,
  // because that is what makes the app renew a token which has merely expired.
  api.addHook('onSend', async (request, reply) => {
    if (request.caller || request.routeOptions.config.audience === 'open') return;
    if (reply.statusCode !== 401 && reply.statusCode !== 403) return;
    const now = clock.now();
    const until = await count('turned-away', addressOf(request), now);
    if (until) reply.status(429).header('retry-after', secondsUntil(until, now));
  });
};
