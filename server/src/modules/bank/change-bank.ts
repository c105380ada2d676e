import type { BankChange, BankDetails } from '@dwj/core/contract/bank';
import type { Services } from '../../services';
import { lockHelper, readHelper } from '../helpers/queries';
import { redeemCode, sendCode } from '../sign-in/codes';
import { findBankDetails, writeBankAccount } from './queries';
import { tellHer } from './tell-her';

const phoneOf = async ({ db }: Services, helperId: string) =>
  (await readHelper(db, helperId)).phone ?? '';

export const sendBankCode = async (services: Services, helperId: string) =>
  sendCode(services, await phoneOf(services, helperId), 'bank');

const isSame = (saved: BankDetails, typed: BankDetails) =>
  (Object.keys(typed) as (keyof BankDetails)[]).every((field) => saved[field] === typed[field]);

/**
 * A code alone does not stop a SIM swap, so a change also waits for staff, and she is told of it.
 * `lock` takes her row, and may refuse.
 */
export async function changeBank(
  services: Services,
  helperId: string,
  { code, ...details }: BankChange,
  lock: typeof lockHelper = lockHelper
) {
  const phone = await phoneOf(services, helperId);
  await redeemCode(services, { phone, purpose: 'bank', code }, async (tx) => {
    await lock(tx, helperId);
    const inTransaction = { ...services, db: tx };
    const saved = await findBankDetails(inTransaction, helperId);
    if (saved && isSame(saved, details)) return;

    await writeBankAccount(inTransaction, helperId, { ...details, verified: false });
    await tellHer(tx, helperId, 'bank_changed', services.clock.now());
  });
}
