import { dayMs, toMs, type Instant } from './local-time';

/** She can cancel in the app only before this instant. */
export const cancelDeadline = (startAt: Instant) => toMs(startAt) - dayMs;

export const canCancel = (startAt: Instant, now: Instant) => toMs(now) < cancelDeadline(startAt);

/** This many cancellations of her own, inside the window, pause her offers. */
export const strikesToPause = 3;
export const strikeWindowDays = 30;
export const pauseDays = 7;

/** A cancellation at this very instant still counts. */
export const strikesCountFrom = (now: Instant) => toMs(now) - strikeWindowDays * dayMs;

export const nextCancelPauses = (strikes: number) => strikes + 1 >= strikesToPause;
