import { minutesBetween } from '@dwj/core/rules/local-time';
import { formatRand } from '@dwj/core/rules/money';
import { payForMinutes } from '@dwj/core/rules/pay';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { Refusal } from '../../refusal';
import { raiseAlerts } from '../alerts/raise-alerts';
import { lockHelper } from '../helpers/queries';
import { addEntries, keepRunOut, readPayFor } from '../wallet/ledger';
import { ledgerEntries } from '../wallet/tables';
import { entryFor, readWorkedJobs, type WorkedJob } from './earnings';

interface Adjustment {
  /** Names this one adjustment, so that sending it twice adds it once. */
  key: string;
  helperId: string;
  jobId: string | null;
  amountCents: number;
  reason: string;
}

/** The minimum wage for the time she was checked in, up to the time that was booked. */
function lawfulMinimum(job: WorkedJob) {
  const clocked = Math.ceil(minutesBetween(job.checkInAt, job.checkOutAt));
  return payForMinutes(Math.min(clocked, minutesBetween(job.startAt, job.endAt)), job.floorCents);
}

/** Only money that is still in her wallet can be taken off, so a balance is never negative. */
export async function readRoomToReduce(db: Database, helperId: string, jobId: string | null) {
  const [job] = jobId ? await readWorkedJobs(db, [jobId]) : [];
  const { totalCents, unpaidCents, availableAt } = await readPayFor(db, helperId, jobId);
  const aboveMinimum = totalCents - (job ? lawfulMinimum(job) : 0);
  return { job, availableAt, maxCents: Math.max(0, Math.min(unpaidCents, aboveMinimum)) };
}

/** Needs her lock. Returns nothing for a repeat. */
export async function addAdjustment(tx: Database, adjustment: Adjustment, now: Date) {
  const { key, helperId, jobId, amountCents } = adjustment;
  if ((await tx.$count(ledgerEntries, eq(ledgerEntries.key, key))) > 0) return undefined;
  await keepRunOut(tx);
  const { job, availableAt, maxCents } = await readRoomToReduce(tx, helperId, jobId);
  if (jobId && job?.helperId !== helperId) throw new Refusal('job_not_completed');
  if (-amountCents > maxCents) {
    const message = `At most ${formatRand(maxCents)} can be taken off: only unpaid money, and never below the minimum wage for the time worked.`;
    throw new Refusal('reduction_too_large', { maxCents }, message);
  }
  const [entry] = await addEntries(tx, [
    {
      ...(job ? entryFor(job, now) : { createdAt: now, availableAt: now }),
      // A reduction moves with the money that it reduces.
      ...(amountCents < 0 && { availableAt }),
      ...adjustment,
      type: 'Adjustment',
    },
  ]);
  return entry;
}

export function adjustPay(db: Database, adjustment: Adjustment, now: Date) {
  const { helperId, amountCents } = adjustment;
  return db.transaction(async (tx) => {
    await lockHelper(tx, helperId);
    const entry = await addAdjustment(tx, adjustment, now);
    if (!entry) return;
    await raiseAlerts(tx, now, {
      helperId,
      kind: 'pay_adjusted',
      subjectId: entry.id,
      amountCents,
    });
  });
}
