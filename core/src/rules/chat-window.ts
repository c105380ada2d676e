import { dayMs, toMs, type Instant } from './local-time';

export const chatDaysAfterJob = 7;

/** A job's chat takes no message from this instant on. */
export const chatClosesAt = (checkOutAt: Instant) => toMs(checkOutAt) + chatDaysAfterJob * dayMs;
