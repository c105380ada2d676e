import { and, eq, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { offers } from '../offers/tables';
import { floorOn, floors } from '../wages/floors';
import { wageFloors } from '../wages/tables';
import { addEntries } from '../wallet/ledger';
import { readWorkedJobs, wageTopUp } from './earnings';
import { inLockedBatches } from './in-batches';
import { checkedFloors, jobs } from './tables';

/** A rise that staff enter late still reaches the jobs that were finished in the meantime. */
export async function reviewNewFloors(db: Database, now: Date) {
  const unchecked = await db
    .select({ floor: wageFloors })
    .from(wageFloors)
    .leftJoin(
      checkedFloors,
      and(
        eq(checkedFloors.effectiveFrom, wageFloors.effectiveFrom),
        eq(checkedFloors.minWageCentsPerHour, wageFloors.minWageCentsPerHour)
      )
    )
    .where(isNull(checkedFloors.effectiveFrom));
  if (unchecked.length === 0) return;

  const underFloor = await db
    .select({ id: jobs.id, helperId: jobs.helperId })
    .from(jobs)
    .innerJoin(offers, eq(offers.id, jobs.offerId))
    .crossJoin(floors)
    .where(and(isNotNull(jobs.checkOutAt), lt(offers.hourlyRateCents, floorOn(jobs.startAt))));
  await inLockedBatches(db, underFloor, async (tx, jobIds) => {
    const topUps = (await readWorkedJobs(tx, jobIds)).flatMap((job) => wageTopUp(job, now));
    await addEntries(tx, topUps);
  });

  await db
    .insert(checkedFloors)
    .values(unchecked.map(({ floor }) => floor))
    .onConflictDoUpdate({
      target: checkedFloors.effectiveFrom,
      set: { minWageCentsPerHour: sql`excluded.min_wage_cents_per_hour` },
    });
}
