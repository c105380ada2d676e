import { forgottenCheckOutMs } from '@dwj/core/rules/check-in';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { later } from '../../clock';
import type { Database } from '../../db/connection';
import { recordEarnings } from './earnings';
import { inLockedBatches } from './in-batches';
import { checkMove, moveJobs } from './job-state';
import { changeJob } from './party';
import { jobs, type JobRow } from './tables';

const forgottenIfEndedBy = (now: Date) => later(now, -forgottenCheckOutMs);

export const isForgotten = (job: JobRow, now: Date) => job.endAt <= forgottenIfEndedBy(now);

/** Needs the helpers' locks. */
export async function completeJobs(tx: Database, jobIds: string[], at: Date | 'end') {
  const checkOutAt = at === 'end' ? sql`${jobs.endAt}` : at;
  await recordEarnings(
    tx,
    await moveJobs(tx, 'checkOut', inArray(jobs.id, jobIds), { checkOutAt })
  );
}

export function checkOut(db: Database, helperId: string, jobId: string, now: Date) {
  return changeJob(db, { helperId }, jobId, async (tx, job) => {
    if (job.checkOutAt) return;
    checkMove('checkOut', job.state);
    await completeJobs(tx, [jobId], isForgotten(job, now) ? 'end' : now);
  });
}

export async function completeForgottenJobs(db: Database, now: Date) {
  const due = await db
    .select({ id: jobs.id, helperId: jobs.helperId })
    .from(jobs)
    .where(and(eq(jobs.state, 'InProgress'), lte(jobs.endAt, forgottenIfEndedBy(now))));
  await inLockedBatches(db, due, (tx, jobIds) => completeJobs(tx, jobIds, 'end'));
}
