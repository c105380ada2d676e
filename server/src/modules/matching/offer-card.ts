import type { Offer } from '@dwj/core/contract/offers';
import { wholeKm } from '@dwj/core/rules/distance';
import { offers } from '../offers/tables';
import { termColumns, toTerms } from '../offers/terms';

export const cardColumns = { id: offers.id, expiresAt: offers.expiresAt, ...termColumns };

type CardRow = Pick<typeof offers.$inferSelect, keyof typeof cardColumns>;

export const toOffer = (row: CardRow, km: number, minWageCentsPerHour: number): Offer => ({
  ...toTerms(row, wholeKm(km)),
  id: row.id,
  expiresAt: row.expiresAt.toISOString(),
  minWageCentsPerHour,
});
