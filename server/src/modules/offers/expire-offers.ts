import { and, eq, inArray, lte } from 'drizzle-orm';
import type { Sweep } from '../../sweeps';
import { offers } from './tables';

/** Keeps the matching index small. Rows that another process holds wait for the next sweep. */
export const expireOffers: Sweep = ({ db, clock }) => {
  const due = db
    .select({ id: offers.id })
    .from(offers)
    .where(and(eq(offers.state, 'Open'), lte(offers.expiresAt, clock.now())))
    .for('no key update', { skipLocked: true });
  return db.update(offers).set({ state: 'Expired' }).where(inArray(offers.id, due));
};
