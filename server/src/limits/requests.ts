import { operatingEndpoints } from '@dwj/core/contract/operating';
import { minuteMs } from '@dwj/core/rules/local-time';
import type { Routes } from '../http/serve';
import { Refusal, refuseUntil } from '../refusal';
import { later } from '../clock';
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
};

const batchesOf = (kind: keyof typeof requestsPerMinute) =>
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

  api.addHook('preParsing', async (request) => {
    const { caller, routeOptions } = request;
    if (routeOptions.url === api.prefix + operatingEndpoints.health.path) return;
    const who = caller?.id ?? addressOf(request);
    const tally = tallies.get(who) ?? { count: 0 };
    tallies.set(who, tally);

    const now = clock.now();
    if (tally.refusedUntil && tally.refusedUntil > now) {
      throw refuseUntil('too_many_requests', tally.refusedUntil, now);
    }
    if (++tally.count % requestsPerBatch > 0) return;
    try {
      await batchesOf(caller?.role ?? 'address').spend(db, who, now);
    } catch (error) {
      const seconds = error instanceof Refusal && Number(error.details?.retryAfterSeconds);
      if (seconds) tally.refusedUntil = later(now, seconds * 1000);
      throw error;
    }
  });
};
