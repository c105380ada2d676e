import type { OfferState } from '@dwj/core/contract/household-offers';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { publish } from '../../events';
import { found } from '../../refusal';
import { offers } from './tables';

declare module '../../events' {
  interface ServerEvents {
    'offer.opened': { offerId: string };
    /** Taken or withdrawn. Expiry needs no event, since each app counts down. */
    'offer.closed': { offerId: string };
  }
}

/** An offer is expired from the instant itself, whether or not the sweep has run. */
export const stateAt = (offer: { state: OfferState; expiresAt: Date }, now: Date): OfferState =>
  offer.state === 'Open' && offer.expiresAt <= now ? 'Expired' : offer.state;

export const lockOffer = (tx: Database, offerId: string) =>
  tx.select().from(offers).where(eq(offers.id, offerId)).for('no key update').then(found);

export async function setOfferState(
  tx: Database,
  offerId: string,
  state: Exclude<OfferState, 'Expired'>
) {
  await tx.update(offers).set({ state }).where(eq(offers.id, offerId));
  await publish(tx, state === 'Open' ? 'offer.opened' : 'offer.closed', { offerId });
}
