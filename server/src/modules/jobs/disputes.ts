import { maskPhoneNumbers } from '@dwj/core/rules/masking';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { found, Refusal } from '../../refusal';
import { clearAlerts } from '../alerts/clear-alerts';
import { raiseAlerts } from '../alerts/raise-alerts';
import { keepRunOut, readPayFor, setJobPayAvailableAt } from '../wallet/ledger';
import { addAdjustment } from './adjust-pay';
import { payReleasedAt, readWorkedJobs } from './earnings';
import { checkMove, moveJobs } from './job-state';
import { changeJob, type Party } from './party';
import { jobs, type JobRow } from './tables';

const about = (job: JobRow) => ({
  helperId: job.helperId,
  subjectId: job.id,
  jobStartAt: job.startAt,
});

/** Holds a job's pay while it is still Pending. A late repeat cannot reopen a settled dispute. */
export function disputeJob(db: Database, party: Party, jobId: string, reason: string, now: Date) {
  return changeJob(db, party, jobId, async (tx, job) => {
    if (job.state === 'Disputed') return;
    checkMove('dispute', job.state);
    await keepRunOut(tx);
    const { availableAt } = await readPayFor(tx, job.helperId, jobId);
    const isPending = availableAt !== null && availableAt > now;
    if (!isPending || job.disputeReason !== null) throw new Refusal('dispute_closed');

    await moveJobs(tx, 'dispute', eq(jobs.id, jobId), { disputeReason: maskPhoneNumbers(reason) });
    await setJobPayAvailableAt(tx, job, null);
    await raiseAlerts(tx, now, { ...about(job), kind: 'job_disputed' });
  });
}

interface Reduction {
  cents: number;
  reason: string;
}

/** Releases the pay, less any reduction, which she sees as an Adjustment with its reason. */
export function resolveDispute(db: Database, jobId: string, now: Date, reduction?: Reduction) {
  return changeJob(db, 'staff', jobId, async (tx, job) => {
    checkMove('resolve', job.state);
    const { helperId } = job;
    if (reduction) {
      const { cents, reason } = reduction;
      const key = `dispute:${jobId}`;
      await addAdjustment(tx, { key, helperId, jobId, amountCents: -cents, reason }, now);
    }
    await moveJobs(tx, 'resolve', eq(jobs.id, jobId));
    const worked = await readWorkedJobs(tx, [jobId]).then(found);
    await setJobPayAvailableAt(tx, job, payReleasedAt(worked, now));

    const { totalCents: amountCents } = await readPayFor(tx, helperId, jobId);
    await clearAlerts(tx, helperId, { kind: 'job_disputed', subjectId: jobId });
    await raiseAlerts(tx, now, { ...about(job), kind: 'dispute_resolved', amountCents });
  });
}
