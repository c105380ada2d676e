import { cursor } from '@dwj/core/contract/fields';
import type { Offer } from '@dwj/core/contract/offers';
import { toMs, type Instant } from '@dwj/core/rules/local-time';

export type OfferPage = { offers: Offer[]; nextCursor: string | null };
export type Ordered = { startAt: Instant; id: string };

export const afterEveryOffer: Ordered = { startAt: '9999-01-01', id: '' };

/** The server's order: by start time, then id. */
export const compareOffers = (a: Ordered, b: Ordered) =>
  toMs(a.startAt) - toMs(b.startAt) || (a.id < b.id ? -1 : Number(a.id > b.id));

/** The page on which the server would list this offer; -1 if that one has not been loaded. */
export const pageFor = (pages: readonly OfferPage[], offer: Offer) =>
  pages.findIndex(({ nextCursor }) => {
    const end = cursor.safeParse(nextCursor).data;
    return !end || compareOffers(offer, { startAt: end.at, id: end.id }) <= 0;
  });

/** Leaves the cursors as they are, so that later pages neither skip nor repeat an offer. */
export function withOffer(pages: readonly OfferPage[], offer: Offer) {
  const place = pageFor(pages, offer);
  return pages.map((page, each) => {
    if (each !== place) return page;
    const others = page.offers.filter(({ id }) => id !== offer.id);
    return { ...page, offers: [...others, offer].sort(compareOffers) };
  });
}
