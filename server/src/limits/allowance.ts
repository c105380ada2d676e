import type { RefusalCode } from '@dwj/core/contract/refusals';
import { eq, lte, sql } from 'drizzle-orm';
import { later } from '../clock';
import type { Database } from '../db/connection';
import { found, refuseUntil } from '../refusal';
import type { Sweep } from '../sweeps';
import { allowances } from './tables';

interface Limit {
  name: string;
  times: number;
  perMs: number;
  refusal?: RefusalCode;
}

/** A rate limit kept in the database, so that it holds across processes. */
export function allowance({ name, times, perMs, refusal = 'too_many_requests' }: Limit) {
  const keyOf = (who: string) => `${name}:${who}`;

  /** Counts one use. Past the limit, gives the moment when the limit lifts. */
  async function count(db: Database, who: string, now: Date) {
    const isOver = lte(allowances.resetsAt, now);
    const { used, resetsAt } = await db
      .insert(allowances)
      .values({ key: keyOf(who), used: 1, resetsAt: later(now, perMs) })
      .onConflictDoUpdate({
        target: allowances.key,
        set: {
          used: sql`case when ${isOver} then 1 else ${allowances.used} + 1 end`,
          resetsAt: sql`case when ${isOver} then excluded.resets_at else ${allowances.resetsAt} end`,
        },
      })
      .returning()
      .then(found);
    return used > times ? resetsAt : undefined;
  }

  return {
    count,
    async spend(db: Database, who: string, now: Date) {
      const until = await count(db, who, now);
      if (until) throw refuseUntil(refusal, until, now);
    },
    /** Gives back one use that came to nothing. */
    async refund(db: Database, who: string) {
      await db
        .update(allowances)
        .set({ used: sql`${allowances.used} - 1` })
        .where(eq(allowances.key, keyOf(who)));
    },
  };
}

export const forgetOldAllowances: Sweep = ({ db, clock }) =>
  db.delete(allowances).where(lte(allowances.resetsAt, clock.now()));
