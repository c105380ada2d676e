import { dayMs, toMs, type Instant } from './local-time';

/** She can cancel in the app only before this instant. */
export const cancelDeadline = (startAt: Instant) => toMs(startAt) - dayMs;

export const canCancel = (startAt: Instant, now: Instant) => toMs(now) < cancelDeadline(startAt);
