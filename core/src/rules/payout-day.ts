import { dayMs, hourMs, startOfLocalWeek, toMs, type Instant } from './local-time';

export const earningHoldMs = 48 * hourMs;
export const minimumPayoutCents = 5000;

const weekMs = 7 * dayMs;
const fridayAtNineMs = 4 * dayMs + 9 * hourMs;

/** The first Friday 09:00 at or after the instant. */
export function nextPayoutRun(instant: Instant) {
  const thisWeek = startOfLocalWeek(instant) + fridayAtNineMs;
  return thisWeek >= toMs(instant) ? thisWeek : thisWeek + weekMs;
}

/** The last Friday 09:00 at or before the instant. */
export const lastPayoutRun = (instant: Instant) => nextPayoutRun(toMs(instant) + 1) - weekMs;

/** The run that pays for work which ends at this instant. */
export const payoutRunFor = (endAt: Instant) => nextPayoutRun(toMs(endAt) + earningHoldMs);

export const bankStates = ['None', 'Unverified', 'Verified'] as const;
export type BankState = (typeof bankStates)[number];

export const payoutHolds = ['no_bank', 'bank_unverified', 'under_minimum'] as const;
export type PayoutHold = (typeof payoutHolds)[number];

/** Why a run would not pay this balance; null if it would. */
export function findPayoutHold(bank: BankState, balanceCents: number): PayoutHold | null {
  if (bank !== 'Verified') return bank === 'None' ? 'no_bank' : 'bank_unverified';
  return balanceCents < minimumPayoutCents ? 'under_minimum' : null;
}

interface Balances {
  bank: BankState;
  availableCents: number;
  pendingCents: number;
  nextPayoutAt: Instant;
  nextPayoutCents: number;
}

/** Why a job she has not yet worked may miss its payout day; null if nothing stands in the way. */
export function findHoldForJob(wallet: Balances, job: { endAt: Instant; totalCents: number }) {
  const unpaidCents = wallet.availableCents + wallet.pendingCents;
  const isInNextRun = payoutRunFor(job.endAt) <= toMs(wallet.nextPayoutAt);
  // A balance that an earlier run may pay out cannot be counted on to lift this job over R 50.
  const carriedCents = unpaidCents < minimumPayoutCents ? unpaidCents : 0;
  const besideCents = isInNextRun ? wallet.nextPayoutCents : carriedCents;
  return findPayoutHold(wallet.bank, besideCents + job.totalCents);
}
