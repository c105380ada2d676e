import { and, eq, exists, gt, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { Refusal } from '../../refusal';
import { raiseAlerts } from '../alerts/raise-alerts';
import { markStale } from '../helpers/mark-stale';
import { readBatch, readPayout } from './staff-views';
import { ledgerEntries, payoutBatches, payouts } from './tables';

type Outcome = { status: 'Paid' } | { status: 'Failed'; failureReason: string };

/** Only a Pending payout changes, so each is settled exactly once. */
async function settle(tx: Database, which: SQL, outcome: Outcome, now: Date) {
  const downloadedBatch = tx
    .select()
    .from(payoutBatches)
    .where(and(eq(payoutBatches.number, payouts.batchNumber), gt(payoutBatches.downloads, 0)));
  const isPaid = outcome.status === 'Paid';
  const settled = await tx
    .update(payouts)
    .set({ ...outcome, settledAt: now })
    .where(and(which, eq(payouts.status, 'Pending'), isPaid ? exists(downloadedBatch) : undefined))
    .returning({
      subjectId: payouts.id,
      helperId: payouts.helperId,
      amountCents: payouts.amountCents,
    });
  const kind = isPaid ? 'payout_paid' : 'payout_failed';
  await raiseAlerts(tx, now, ...settled.map((payout) => ({ ...payout, kind }) as const));
  const helperIds = settled.map(({ helperId }) => helperId);
  await markStale(tx, helperIds, ['wallet']);
  return settled.length;
}

/** A repeat does nothing. Failure gives the money back, as Available from now. */
export function settlePayout(db: Database, payoutId: string, outcome: Outcome, now: Date) {
  return db.transaction(async (tx) => {
    const wasPending = (await settle(tx, eq(payouts.id, payoutId), outcome, now)) > 0;
    const payout = await readPayout(tx, payoutId);
    if (payout.status === 'Pending') throw new Refusal('payout_not_exported');
    if (payout.status !== outcome.status) throw new Refusal('payout_settled');
    if (wasPending && outcome.status === 'Failed') {
      await tx
        .update(ledgerEntries)
        .set({ payoutId: null, availableAt: now })
        .where(
          and(eq(ledgerEntries.helperId, payout.helperId), eq(ledgerEntries.payoutId, payoutId))
        );
    }
    return payout;
  });
}

/** For when the bank's failures have been marked, and all the rest went through. */
export function markRestOfBatchPaid(db: Database, batchNumber: number, now: Date) {
  return db.transaction(async (tx) => {
    const { downloads } = await readBatch(tx, batchNumber);
    if (downloads === 0) throw new Refusal('payout_not_exported');
    return settle(tx, eq(payouts.batchNumber, batchNumber), { status: 'Paid' }, now);
  });
}
