import { localTime } from '@dwj/core/rules/local-time';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { publish } from '../../events';
import { Refusal } from '../../refusal';
import { wageFloors } from './tables';

/** For a rate that was entered under a wrong date. */
export async function removeWageFloor(db: Database, effectiveFrom: string, now: Date) {
  if (effectiveFrom <= localTime(now).date) throw new Refusal('wage_in_force');
  await db.delete(wageFloors).where(eq(wageFloors.effectiveFrom, effectiveFrom));
  await publish(db, 'floor.changed', {});
}
