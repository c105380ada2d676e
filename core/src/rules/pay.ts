import { minutesBetween, type Instant } from './local-time';
import { divideHalfUp } from './money';

export interface PayTerms {
  startAt: Instant;
  endAt: Instant;
  hourlyRateCents: number;
  transportCents: number;
}

export const payForMinutes = (minutes: number, hourlyRateCents: number) =>
  divideHalfUp(minutes * hourlyRateCents, 60);

/** Hours times rate, before transport. */
export const workPay = (terms: PayTerms) =>
  payForMinutes(minutesBetween(terms.startAt, terms.endAt), terms.hourlyRateCents);

export const totalPay = (terms: PayTerms) => workPay(terms) + terms.transportCents;

/** What she keeps after her own return fare. It may be negative. */
export function payAfterFare(terms: PayTerms, fareCents: number) {
  const leftCents = totalPay(terms) - fareCents;
  const perHourCents = divideHalfUp(leftCents * 60, minutesBetween(terms.startAt, terms.endAt));
  return { leftCents, perHourCents };
}
