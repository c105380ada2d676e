import { pauseDays, strikesCountFrom, strikesToPause } from '@dwj/core/rules/cancellation';
import { dayMs } from '@dwj/core/rules/local-time';
import { and, eq, gte } from 'drizzle-orm';
import { later } from '../../clock';
import type { Database } from '../../db/connection';
import { markStale } from '../helpers/mark-stale';
import { helpers } from '../helpers/tables';
import { jobs } from './tables';

export const countStrikes = (db: Database, helperId: string, now: Date) =>
  db.$count(
    jobs,
    and(eq(jobs.helperId, helperId), gte(jobs.struckAt, new Date(strikesCountFrom(now))))
  );

async function setPause(db: Database, helperId: string, pausedUntil: Date | null) {
  await db.update(helpers).set({ pausedUntil }).where(eq(helpers.id, helperId));
  await markStale(db, [helperId], ['me', 'offers']);
}

export async function pauseIfStruckOut(tx: Database, helperId: string, now: Date) {
  if ((await countStrikes(tx, helperId, now)) < strikesToPause) return;
  await setPause(tx, helperId, later(now, pauseDays * dayMs));
}

export const liftPause = (db: Database, helperId: string) => setPause(db, helperId, null);
