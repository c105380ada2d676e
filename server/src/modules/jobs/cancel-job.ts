import { canCancel } from '@dwj/core/rules/cancellation';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { Refusal } from '../../refusal';
import { raiseAlerts } from '../alerts/raise-alerts';
import { markStale } from '../helpers/mark-stale';
import { hideOffer } from '../offers/hide-offer';
import { setOfferState } from '../offers/offer-state';
import { checkMove, moveJobs } from './job-state';
import { changeJob, type Party } from './party';
import { pauseIfStruckOut } from './strikes';
import { jobs, type JobRow } from './tables';

/** Her time is free again, and the offer reopens to everyone else until it expires. */
async function giveBack(tx: Database, job: JobRow, struckAt: Date | null) {
  await moveJobs(tx, 'giveBack', eq(jobs.id, job.id), { struckAt });
  await hideOffer(tx, job.helperId, job.offerId);
  await setOfferState(tx, job.offerId, 'Open');
  await markStale(tx, [job.helperId], ['offers']);
}

const tellHer = (tx: Database, { id, helperId, startAt }: JobRow, now: Date) =>
  raiseAlerts(tx, now, { helperId, kind: 'job_cancelled', subjectId: id, jobStartAt: startAt });

export function cancelOwnJob(db: Database, helperId: string, jobId: string, now: Date) {
  return changeJob(db, { helperId }, jobId, async (tx, job) => {
    if (job.state === 'CancelledByHelper') return;
    checkMove('giveBack', job.state);
    if (!canCancel(job.startAt, now)) throw new Refusal('cancel_too_late', { jobId });
    await giveBack(tx, job, now);
    await pauseIfStruckOut(tx, helperId, now);
  });
}

/** Staff cancel for her, at any notice and with no strike. */
export function cancelForHelper(db: Database, jobId: string, now: Date) {
  return changeJob(db, 'staff', jobId, async (tx, job) => {
    if (job.state === 'CancelledByHelper') return;
    checkMove('giveBack', job.state);
    await giveBack(tx, job, null);
    if (now < job.endAt) await tellHer(tx, job, now);
  });
}

/** From the start she may be working with no way to check in, so only staff can cancel then. */
export function cancelForHousehold(db: Database, party: Party, jobId: string, now: Date) {
  return changeJob(db, party, jobId, async (tx, job) => {
    if (job.state === 'CancelledByHousehold') return;
    checkMove('callOff', job.state);
    if (party !== 'staff' && now >= job.startAt) throw new Refusal('job_started');
    await moveJobs(tx, 'callOff', eq(jobs.id, jobId));
    await setOfferState(tx, job.offerId, 'Withdrawn');
    await markStale(tx, [job.helperId], ['offers']);
    if (now < job.endAt) await tellHer(tx, job, now);
  });
}
