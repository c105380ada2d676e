import { lastPayoutRun, minimumPayoutCents } from '@dwj/core/rules/payout-day';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { Refusal } from '../../refusal';
import { markStale } from '../helpers/mark-stale';
import { lockHelper } from '../helpers/queries';
import { keepRunOut, lockWholeLedger } from './ledger';
import { readBalances } from './read-wallet';
import { payoutRuns } from './tables';

type Scope = { runAt: Date } | { helperId: string };

/** Turns Available balances into Pending payouts, in one statement however many helpers are due. */
async function payOut(tx: Database, scope: Scope, now: Date) {
  const runAt = 'runAt' in scope ? scope.runAt : null;
  const isDue = sql`entry.payout_id is null and entry.available_at <= ${runAt ?? now}
    ${'helperId' in scope ? sql`and entry.helper_id = ${scope.helperId}` : undefined}`;
  const bankDetails = sql`bank, holder, encrypted_number, last_four, branch_code, account_type`;
  const { rows } = await tx.execute<{ helper_id: string }>(sql`
    with made as (
      insert into payouts (helper_id, run_at, amount_cents, created_at, ${bankDetails})
      select helper_id, ${runAt}::timestamptz, cents, ${now}::timestamptz, ${bankDetails}
      from (
        select helper_id, sum(amount_cents) as cents from ledger_entries entry
        where ${isDue} group by helper_id) balance
      join bank_accounts using (helper_id)
      where verified and cents >= ${runAt ? minimumPayoutCents : 1}
      order by helper_id
      returning id, helper_id),
    carried as (
      update ledger_entries entry set payout_id = made.id
      from made where entry.helper_id = made.helper_id and ${isDue})
    select helper_id from made`);
  const helperIds = rows.map((row) => row.helper_id);
  await markStale(tx, helperIds, ['wallet']);
  return helperIds.length;
}

/**
 * Pays the latest Friday unless it is paid. That also covers any Fridays missed before it.
 * A second server waits on the run's row, and then finds that there is nothing to do.
 */
export function runFridayPayouts(db: Database, now: Date) {
  const runAt = new Date(lastPayoutRun(now));
  return db.transaction(async (tx) => {
    // An empty ledger records no Friday, since a new stand-in's clock may yet be set back.
    const { rowCount } = await tx.execute(sql`
      insert into ${payoutRuns} (run_at) select ${runAt}::timestamptz
      where exists (select from ledger_entries) on conflict do nothing`);
    if (!rowCount) return 0;
    await lockWholeLedger(tx);
    // The default 4 MB would send a large run's joins to disk.
    await tx.execute(sql`set local work_mem = '128MB'`);
    return payOut(tx, { runAt }, now);
  });
}

/** Pays all that is Available now, even under the minimum, so that she can close her account. */
export function payClosingBalance(db: Database, helperId: string, now: Date) {
  return db.transaction(async (tx) => {
    await lockHelper(tx, helperId);
    await keepRunOut(tx);
    const { bank } = await readBalances(tx, helperId, now);
    if (bank !== 'Verified') throw new Refusal('bank_not_verified');
    if ((await payOut(tx, { helperId }, now)) === 0) throw new Refusal('nothing_to_pay');
  });
}
