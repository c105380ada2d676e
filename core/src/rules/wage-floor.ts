import { toMs } from './local-time';
import { totalPay, type PayTerms } from './pay';

interface RateAndFloor {
  hourlyRateCents: number;
  minWageCentsPerHour: number;
}

/** Transport never counts toward the floor. */
export const meetsWageFloor = (offer: RateAndFloor) =>
  offer.hourlyRateCents >= offer.minWageCentsPerHour;

/** The app's second check: an offer is shown only if it is lawful and its lines add up. */
export function isSoundOffer(offer: PayTerms & RateAndFloor & { totalCents: number }) {
  return (
    meetsWageFloor(offer) &&
    offer.transportCents >= 0 &&
    toMs(offer.endAt) > toMs(offer.startAt) &&
    offer.totalCents === totalPay(offer)
  );
}
