import type { WageFloor } from '@dwj/core/contract/wages';
import { and, eq, gt, not, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { offers } from '../offers/tables';
import { floorForOffer, floors, floorsWith } from '../wages/floors';
import { readWorkedJobs, wageTopUp } from './earnings';
import { inBatches } from './in-batches';
import { isFinished, listUnderFloor } from './review-floors';
import { isLiveState, jobs } from './tables';

/** What saving this floor would do now, by the rules that would then do it. It changes nothing. */
export async function previewFloor(db: Database, floor: WageFloor, now: Date) {
  const under = floorsWith(floor);
  const topUps = [];
  for (const batch of inBatches(await listUnderFloor(db, isFinished, under))) {
    const jobIds = batch.map(({ id }) => id);
    topUps.push(...(await readWorkedJobs(db, jobIds, under)).flatMap((job) => wageTopUp(job, now)));
  }
  const isUnder = (these: SQL) =>
    sql`${offers.hourlyRateCents} < (select ${floorForOffer(offers.startAt, sql`${now}::timestamptz`)} from ${these})`;
  const isOpen = and(eq(offers.state, 'Open'), gt(offers.expiresAt, now));
  return {
    finishedJobs: topUps.length,
    topUpCents: topUps.reduce((sum, { amountCents }) => sum + amountCents, 0),
    liveJobs: (await listUnderFloor(db, sql`${jobs.state} ${isLiveState}`, under)).length,
    hiddenOffers: await db.$count(offers, and(isOpen, isUnder(under), not(isUnder(floors)))),
  };
}
