import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { declines, offers } from './tables';

/** Takes an offer off one helper's list. It costs her nothing, and no household learns of it. */
export async function hideOffer(db: Database, helperId: string, offerId: string, reason?: string) {
  const expiry = db.select({ at: offers.expiresAt }).from(offers).where(eq(offers.id, offerId));
  await db
    .insert(declines)
    .values({ helperId, offerId, reason, hidesUntil: sql`${expiry}` })
    .onConflictDoNothing();
}
