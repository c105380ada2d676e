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
