import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { stringify } from 'csv-stringify/sync';
import type { Database } from '../../db/connection';
import { found, Refusal } from '../../refusal';
import type { Services } from '../../services';
import { decryptAccountNumber } from '../bank/account-number';
import { lockWholeLedger } from './ledger';
import { payoutBatches, payouts } from './tables';

const payoutsPerBatch = 5000;

export const isAwaitingBatch = and(isNull(payouts.batchNumber), eq(payouts.status, 'Pending'));

/** Gives the next number to payouts that are in no batch. None is ever in two. */
export function makeBatch(db: Database, now: Date) {
  return db.transaction(async (tx) => {
    await lockWholeLedger(tx);
    const { number } = await tx
      .insert(payoutBatches)
      .values({
        number: sql`(select coalesce(max(number), 0) + 1 from ${payoutBatches})`,
        createdAt: now,
      })
      .returning()
      .then(found);
    const oldest = tx
      .select({ id: payouts.id })
      .from(payouts)
      .where(isAwaitingBatch)
      .orderBy(payouts.createdAt, payouts.id)
      .limit(payoutsPerBatch);
    const { rowCount } = await tx
      .update(payouts)
      .set({ batchNumber: number })
      .where(and(inArray(payouts.id, oldest), isAwaitingBatch));
    if (!rowCount) throw new Refusal('nothing_to_pay');
    return number;
  });
}

/** Short enough for a bank statement, and the same on the desk. */
export const payoutReference = (payoutId: string) =>
  `DWJ${payoutId.replaceAll('-', '').slice(0, 12).toUpperCase()}`;

const toDecimal = (cents: number) => String(cents).padStart(3, '0').replace(/\d\d$/, '.$&');

/** The file holds only payouts that are still Pending, and says when it is not the first copy. */
export function downloadBatch({ db, secret }: Services, number: number) {
  return db.transaction(async (tx) => {
    const { downloads } = await tx
      .update(payoutBatches)
      .set({ downloads: sql`${payoutBatches.downloads} + 1` })
      .where(eq(payoutBatches.number, number))
      .returning()
      .then(found);
    const due = await tx
      .select()
      .from(payouts)
      .where(and(eq(payouts.batchNumber, number), eq(payouts.status, 'Pending')))
      .orderBy(payouts.id);
    if (due.length === 0) throw new Refusal('nothing_to_pay');

    const copy = downloads === 1 ? 'original' : `repeat-${downloads - 1}`;
    const lines = due.map((payout) => ({
      batch: number,
      copy,
      reference: payoutReference(payout.id),
      holder: payout.holder,
      bank: payout.bank,
      branch_code: payout.branchCode,
      account_number: decryptAccountNumber(secret, payout.encryptedNumber),
      account_type: payout.accountType,
      amount_rand: toDecimal(payout.amountCents),
    }));
    return {
      fileName: `payouts-${String(number).padStart(4, '0')}-${copy}.csv`,
      csv: stringify(lines, {
        header: true,
        quoted_string: true,
        escape_formulas: true,
        record_delimiter: 'windows',
      }),
    };
  });
}
