import type { Cursor } from '@dwj/core/contract/fields';
import {
  cancelledJobStates,
  isCancelled,
  pastJobsPerPage,
  type Job,
} from '@dwj/core/contract/jobs';
import { and, desc, eq, notInArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { isBefore, oneSnapshot, toPage } from '../../db/paging';
import { found } from '../../refusal';
import { offers } from '../offers/tables';
import { termColumns } from '../offers/terms';
import { countStrikes } from './strikes';
import { isLiveState, jobs, type JobRow } from './tables';

const selectJobs = (db: Database, helperId: string, which?: SQL) =>
  db
    .select({ job: jobs, terms: termColumns, address: offers.address })
    .from(jobs)
    .innerJoin(offers, eq(offers.id, jobs.offerId))
    .where(and(eq(jobs.helperId, helperId), which));

/** How far a job has come, as both the helper and the household see it. */
export const toProgress = (job: JobRow) => ({
  id: job.id,
  offerId: job.offerId,
  state: job.state,
  checkInAt: job.checkInAt?.toISOString() ?? null,
  checkOutAt: job.checkOutAt?.toISOString() ?? null,
  disputeReason: job.state === 'Disputed' ? job.disputeReason : null,
});

const toJobs = (rows: Awaited<ReturnType<typeof selectJobs>>): Job[] =>
  rows.map(({ job, terms, address }) => ({
    ...terms,
    distanceKm: job.distanceKm,
    ...toProgress(job),
    address: isCancelled(job.state) ? null : address,
  }));

const readJobs = (db: Database, helperId: string, which?: SQL) =>
  selectJobs(db, helperId, which).orderBy(jobs.startAt, jobs.id).then(toJobs);

export const readJob = (db: Database, helperId: string, jobId: string) =>
  readJobs(db, helperId, eq(jobs.id, jobId)).then(found);

/** The job she got from this offer, unless it was cancelled. */
export async function findJobFromOffer(db: Database, helperId: string, offerId: string) {
  const fromOffer = and(eq(jobs.offerId, offerId), notInArray(jobs.state, [...cancelledJobStates]));
  const [job] = await readJobs(db, helperId, fromOffer);
  return job;
}

/** The first page has every live job, so the one she must go to is always on her phone. */
export function listJobs(db: Database, helperId: string, now: Date, before?: Cursor) {
  const isLive = sql`${jobs.state} ${isLiveState}`;
  const isOlder = isBefore(jobs.startAt, jobs.id, before);
  return db.transaction(async (tx) => {
    const live = before ? [] : await readJobs(tx, helperId, isLive);
    const past = await selectJobs(tx, helperId, and(sql`not ${isLive}`, isOlder))
      .orderBy(desc(jobs.startAt), desc(jobs.id))
      .limit(pastJobsPerPage + 1)
      .then(toJobs);
    const { rows, nextCursor } = toPage(past, pastJobsPerPage, (job) => job.startAt);
    return { jobs: [...live, ...rows], nextCursor, strikes: await countStrikes(tx, helperId, now) };
  }, oneSnapshot);
}

/** An offer that she cancelled reopens to others, and never to her. */
export const offersGivenBack = (db: Database, helperId: string) =>
  db
    .select({ offerId: jobs.offerId })
    .from(jobs)
    .where(and(eq(jobs.helperId, helperId), eq(jobs.state, 'CancelledByHelper')));
