import type { Offer } from '@dwj/core/contract/offers';
import { compareOffers, type Ordered } from './offer-order';

/** A row that is `gone` keeps the place of an offer that has left her list. */
export type OfferRow = { offer: Offer; gone: boolean };

/**
 * The next rows to draw. Up to and including `pinnedThrough`, no row is added or removed, so none
 * moves: those that would be added are `waiting`. An offer that has left keeps its row until a
 * `sweep`, so that she sees it go.
 */
export function nextRows(
  drawn: readonly OfferRow[],
  offers: readonly Offer[],
  { pinnedThrough, sweep }: { pinnedThrough?: Ordered; sweep?: boolean }
) {
  const listed = new Set(offers.map(({ id }) => id));
  const hasRow = new Set(drawn.map(({ offer }) => offer.id));
  const isPinned = (offer: Offer) =>
    Boolean(pinnedThrough && compareOffers(offer, pinnedThrough) <= 0);
  const mustWait = (offer: Offer) => !hasRow.has(offer.id) && isPinned(offer);

  const left = drawn.filter(({ offer }) => !listed.has(offer.id) && (!sweep || isPinned(offer)));
  const rows = [
    ...offers.filter((offer) => !mustWait(offer)).map((offer) => ({ offer, gone: false })),
    ...left.map(({ offer }) => ({ offer, gone: true })),
  ].sort((a, b) => compareOffers(a.offer, b.offer));
  return { rows, waiting: offers.filter(mustWait) };
}
