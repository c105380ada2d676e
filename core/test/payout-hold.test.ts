import { expect, test } from 'vitest';
import { findHoldForJob } from '../src/rules/payout-day';

const monday = { endAt: '2027-01-11T12:00+02:00', totalCents: 3023 };
const wednesday = { ...monday, endAt: '2027-01-13T12:00+02:00' };
const holding = (cents, bank = 'Verified') => ({
  bank,
  availableCents: cents,
  pendingCents: 0,
  nextPayoutCents: cents,
  nextPayoutAt: '2027-01-15T09:00+02:00',
});

test("a job's payout day is qualified by her bank and by what will be paid beside it", () => {
  expect(findHoldForJob(holding(9000, 'None'), monday)).toBe('no_bank');
  expect(findHoldForJob(holding(9000, 'Unverified'), monday)).toBe('bank_unverified');
  expect(findHoldForJob(holding(1976), monday)).toBe('under_minimum');
  expect(findHoldForJob(holding(1977), monday)).toBeNull();
  expect(findHoldForJob(holding(1977), wednesday)).toBeNull();
  expect(findHoldForJob(holding(9000), wednesday)).toBe('under_minimum');
});
