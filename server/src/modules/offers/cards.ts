import type { Offer } from '@dwj/core/contract/offers';
import { LRUCache } from 'lru-cache';
import { batched, isAmongKeys } from '../../db/batch';
import { isoText } from '../../db/columns';
import type { Database } from '../../db/connection';
import { oncePerDatabase } from '../../db/once';
import { found } from '../../refusal';
import { offers } from './tables';
import { termColumns } from './terms';

/** The part of an offer that is the same for every helper, and never changes. */
export type Card = Omit<Offer, 'distanceKm' | 'minWageCentsPerHour'>;

export const cardColumns = { id: offers.id, ...termColumns, expiresAt: isoText(offers.expiresAt) };

const cardsInMemory = 20_000;

const cardFinder = oncePerDatabase((db) => {
  const byIds = db.select(cardColumns).from(offers).where(isAmongKeys(offers.id)).prepare('cards');
  return batched<Card>(
    (keys) => byIds.execute({ keys }),
    (card) => card.id,
    new LRUCache({ max: cardsInMemory })
  );
});

/** Neighbours see the same offers, so a process reads each card once. Not for a transaction. */
export const readCard = async (db: Database, offerId: string) =>
  found([await cardFinder(db)(offerId)]);
