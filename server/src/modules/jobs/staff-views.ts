import { and, desc, eq, lte, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { found } from '../../refusal';
import { namedHelper } from '../helpers/queries';
import { helpers } from '../helpers/tables';
import { offers } from '../offers/tables';
import { jobs } from './tables';

const selectJobs = (db: Database, which?: SQL) =>
  db
    .select({
      job: jobs,
      offer: offers,
      helper: namedHelper,
    })
    .from(jobs)
    .innerJoin(offers, eq(offers.id, jobs.offerId))
    .innerJoin(helpers, eq(helpers.id, jobs.helperId))
    .where(which);

export type StaffJob = Awaited<ReturnType<typeof selectJobs>>[number];

export const readStaffJob = (db: Database, jobId: string) =>
  selectJobs(db, eq(jobs.id, jobId)).then(found);

/** These get no automatic pay and no strike, so each waits for a person. */
export const listNeverCheckedIn = (db: Database, now: Date, limit: number) =>
  selectJobs(db, and(eq(jobs.state, 'Scheduled'), lte(jobs.endAt, now)))
    .orderBy(jobs.endAt)
    .limit(limit);

export const listDisputed = (db: Database, limit: number) =>
  selectJobs(db, eq(jobs.state, 'Disputed')).orderBy(jobs.endAt).limit(limit);

export const listLatestJobs = (db: Database, helperId: string, limit: number) =>
  selectJobs(db, eq(jobs.helperId, helperId)).orderBy(desc(jobs.startAt)).limit(limit);
