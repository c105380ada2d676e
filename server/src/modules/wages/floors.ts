import { sastOffsetMs } from '@dwj/core/rules/local-time';
import { sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { found } from '../../refusal';

/** A one-row relation named `floors`, so that a query can look up many dates without a join each. */
export const floors = sql.raw(`(
  select array_agg(min_wage_cents_per_hour) as cents,
    array_agg(effective_from::timestamp at time zone interval '${sastOffsetMs} ms') as starts
  from (select * from wage_floors order by effective_from) dated) floors`);

/** The floor in force at an instant. Dates before the first row take that row. Needs `floors`. */
export const floorOn = (instant: SQLWrapper) =>
  sql<number>`floors.cents[greatest(width_bucket(${instant}, floors.starts), 1)]`;

/** An offer must meet both today's floor and that of the job's date. Needs `floors`. */
export const floorForOffer = (startAt: SQLWrapper, now: SQLWrapper) =>
  sql<number>`greatest(${floorOn(startAt)}, ${floorOn(now)})`;

export async function readFloorForOffer(db: Database, startAt: Date, now: Date) {
  const { cents } = await db
    .select({ cents: floorForOffer(sql`${startAt}::timestamptz`, sql`${now}::timestamptz`) })
    .from(floors)
    .then(found);
  return cents;
}
