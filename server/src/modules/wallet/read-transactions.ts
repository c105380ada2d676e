import type { Cursor } from '@dwj/core/contract/fields';
import { transactionsPerPage, type Transaction } from '@dwj/core/contract/wallet';
import { maskAccountNumber } from '@dwj/core/rules/banks';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { isBefore, toPage } from '../../db/paging';
import { ledgerEntries, payouts } from './tables';

function fromEntry(
  entry: typeof ledgerEntries.$inferSelect,
  isPaid: boolean,
  now: Date
): Transaction {
  const isAvailable = entry.availableAt !== null && entry.availableAt <= now;
  return {
    ...entry,
    status: isPaid ? 'Paid' : isAvailable ? 'Available' : 'Pending',
    createdAt: entry.createdAt.toISOString(),
    jobStartAt: entry.jobStartAt?.toISOString() ?? null,
    availableAt: entry.availableAt?.toISOString() ?? null,
    accountNumberMasked: null,
  };
}

const fromPayout = (payout: typeof payouts.$inferSelect): Transaction => ({
  id: payout.id,
  type: 'Payout',
  amountCents: payout.amountCents,
  status: payout.status,
  createdAt: payout.createdAt.toISOString(),
  jobId: null,
  jobStartAt: null,
  availableAt: null,
  payoutId: null,
  reason: payout.failureReason,
  minWageCentsPerHour: null,
  accountNumberMasked: maskAccountNumber(payout.lastFour),
});

const newestFirst = (a: Transaction, b: Transaction) =>
  a.createdAt + a.id < b.createdAt + b.id ? 1 : -1;

/** Merges the newest rows of both tables, so a page costs the same however long her history is. */
export async function readTransactions(db: Database, helperId: string, now: Date, before?: Cursor) {
  const hers = ({ id, createdAt, ...table }: typeof ledgerEntries | typeof payouts) =>
    and(eq(table.helperId, helperId), isBefore(createdAt, id, before));
  const paidPayout = db
    .select({ isPaid: eq(payouts.status, 'Paid') })
    .from(payouts)
    .where(eq(payouts.id, ledgerEntries.payoutId));

  const entries = await db
    .select({ entry: ledgerEntries, isPaid: sql<boolean>`coalesce(${paidPayout}, false)` })
    .from(ledgerEntries)
    .where(hers(ledgerEntries))
    .orderBy(desc(ledgerEntries.createdAt), desc(ledgerEntries.id))
    .limit(transactionsPerPage + 1);
  const paidOut = await db
    .select()
    .from(payouts)
    .where(hers(payouts))
    .orderBy(desc(payouts.createdAt), desc(payouts.id))
    .limit(transactionsPerPage + 1);

  const merged = [
    ...entries.map(({ entry, isPaid }) => fromEntry(entry, isPaid, now)),
    ...paidOut.map(fromPayout),
  ].sort(newestFirst);
  const { rows, nextCursor } = toPage(merged, transactionsPerPage, (row) => row.createdAt);
  return { transactions: rows, nextCursor };
}
