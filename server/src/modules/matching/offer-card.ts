import type { Offer } from '@dwj/core/contract/offers';
import { wholeKm } from '@dwj/core/rules/distance';
import { eq } from 'drizzle-orm';
import { isoText } from '../../db/columns';
import type { Database } from '../../db/connection';
import { found } from '../../refusal';
import { offers } from '../offers/tables';
import { termColumns } from '../offers/terms';
import { floorForOffer, floors } from '../wages/floors';
import { now } from './rule';

/** An offer as every helper sees it. Needs `floors`. */
export const cardColumns = {
  id: offers.id,
  ...termColumns,
  expiresAt: isoText(offers.expiresAt),
  minWageCentsPerHour: floorForOffer(offers.startAt, now),
};

export const toOffer = (card: Omit<Offer, 'distanceKm'>, km: number): Offer => ({
  ...card,
  distanceKm: wholeKm(km),
});

export const readCard = (db: Database, offerId: string, at: Date) =>
  db
    .select(cardColumns)
    .from(floors)
    .innerJoin(offers, eq(offers.id, offerId))
    .execute({ now: at.toISOString() })
    .then(found);
