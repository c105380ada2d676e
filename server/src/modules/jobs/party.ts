import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { found } from '../../refusal';
import { lockHelper } from '../helpers/queries';
import { offers } from '../offers/tables';
import { jobs, type JobRow } from './tables';

/** Who is asking: the job's helper, the platform that posted it, or staff, who may see any. */
export type Party = { helperId: string } | { platformId: string } | 'staff';

export function belongsTo(party: Party) {
  if (party === 'staff') return undefined;
  return 'helperId' in party
    ? eq(jobs.helperId, party.helperId)
    : eq(offers.platformId, party.platformId);
}

/** The job's row, or a 404 when it is not this party's to see. */
export async function readJobRow(db: Database, party: Party, jobId: string) {
  const { job } = await db
    .select({ job: jobs })
    .from(jobs)
    .innerJoin(offers, eq(offers.id, jobs.offerId))
    .where(and(eq(jobs.id, jobId), belongsTo(party)))
    .then(found);
  return job;
}

/** Every change to a job holds its helper's lock, so the row given to `change` is final. */
export function changeJob<Result>(
  db: Database,
  party: Party,
  jobId: string,
  change: (tx: Database, job: JobRow) => Promise<Result>
) {
  return db.transaction(async (tx) => {
    await lockHelper(tx, (await readJobRow(tx, party, jobId)).helperId);
    return change(tx, await readJobRow(tx, party, jobId));
  });
}
