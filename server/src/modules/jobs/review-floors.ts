import { and, eq, isNotNull, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { offers } from '../offers/tables';
import { floorOn, floors } from '../wages/floors';
import { wageFloors } from '../wages/tables';
import { addEntries } from '../wallet/ledger';
import { readWorkedJobs, wageTopUp } from './earnings';
import { inLockedBatches } from './in-batches';
import { checkedFloors, jobs } from './tables';

export const isFinished = isNotNull(jobs.checkOutAt);

/** Those of the chosen jobs whose rate is below the floor of their date. */
export const listUnderFloor = (db: Database, which: SQL, under: SQL) =>
  db
    .select({ id: jobs.id, helperId: jobs.helperId })
    .from(jobs)
    .innerJoin(offers, eq(offers.id, jobs.offerId))
    .crossJoin(under)
    .where(and(which, lt(offers.hourlyRateCents, floorOn(jobs.startAt))));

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

  const underFloor = await listUnderFloor(db, isFinished, floors);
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
