import { minutesBetween, type Instant } from '@dwj/core/rules/local-time';

const hurryMinutes = 15;

/** With so little time left to answer, a countdown changes colour. */
export const mustHurry = (until: Instant, now: Instant) =>
  minutesBetween(now, until) <= hurryMinutes;
