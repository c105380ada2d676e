import type { Job } from '@dwj/core/contract/jobs';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { offers } from '../offers/tables';
import { termColumns, toTerms } from '../offers/terms';
import { jobs } from './tables';

export async function readJobs(db: Database, helperId: string, which?: SQL): Promise<Job[]> {
  const rows = await db
    .select({ job: jobs, terms: termColumns, address: offers.address })
    .from(jobs)
    .innerJoin(offers, eq(offers.id, jobs.offerId))
    .where(and(eq(jobs.helperId, helperId), which))
    .orderBy(jobs.startAt, jobs.id);
  return rows.map(({ job, terms, address }) => ({
    ...toTerms(terms, job.distanceKm),
    id: job.id,
    offerId: job.offerId,
    state: job.state,
    address: job.state.startsWith('Cancelled') ? null : address,
    checkInAt: job.checkInAt?.toISOString() ?? null,
    checkOutAt: job.checkOutAt?.toISOString() ?? null,
  }));
}

/** The job she got from this offer, unless she gave it back. */
export async function findJobFromOffer(db: Database, helperId: string, offerId: string) {
  const fromOffer = and(eq(jobs.offerId, offerId), ne(jobs.state, 'CancelledByHelper'));
  const [job] = await readJobs(db, helperId, fromOffer);
  return job;
}
