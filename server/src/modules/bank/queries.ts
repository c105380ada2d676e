import { randomUUID } from 'node:crypto';
import type { BankAccount, BankDetails } from '@dwj/core/contract/bank';
import { maskAccountNumber } from '@dwj/core/rules/banks';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import type { Services } from '../../services';
import { decryptAccountNumber, encryptAccountNumber } from './account-number';
import { bankAccounts } from './tables';

async function findBankRow(db: Database, helperId: string) {
  const [row] = await db.select().from(bankAccounts).where(eq(bankAccounts.helperId, helperId));
  return row;
}

export async function readBankAccount(db: Database, helperId: string): Promise<BankAccount | null> {
  const row = await findBankRow(db, helperId);
  if (!row) return null;
  const { bank, holder, lastFour, branchCode, accountType, verified } = row;
  const accountNumberMasked = maskAccountNumber(lastFour);
  return { bank, holder, accountNumberMasked, branchCode, accountType, verified };
}

/** With the whole number, which only staff may see. */
export async function findBankDetails({ db, secret }: Services, helperId: string) {
  const row = await findBankRow(db, helperId);
  return row && { ...row, accountNumber: decryptAccountNumber(secret, row.encryptedNumber) };
}

export async function writeBankAccount(
  { db, clock, secret }: Services,
  helperId: string,
  { accountNumber, ...details }: BankDetails & { verified: boolean }
) {
  const row = {
    ...details,
    ...encryptAccountNumber(secret, accountNumber),
    version: randomUUID(),
    changedAt: clock.now(),
  };
  await db
    .insert(bankAccounts)
    .values({ helperId, ...row })
    .onConflictDoUpdate({ target: bankAccounts.helperId, set: row });
}
