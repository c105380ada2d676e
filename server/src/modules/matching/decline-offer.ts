import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { Refusal } from '../../refusal';
import { offersGivenBack } from '../jobs/queries';
import { hideOffer } from '../offers/hide-offer';
import { declines } from '../offers/tables';
import { readOffer } from './read-offer';

const herDecline = (helperId: string, offerId: string) =>
  and(eq(declines.helperId, helperId), eq(declines.offerId, offerId));

export async function declineOffer(
  db: Database,
  { helperId, offerId, reason }: { helperId: string; offerId: string; reason?: string },
  now: Date
) {
  const isRepeat = (await db.$count(declines, herDecline(helperId, offerId))) > 0;
  if (isRepeat) return;
  await readOffer(db, helperId, offerId, now);
  await hideOffer(db, helperId, offerId, reason);
}

export async function undoDecline(db: Database, helperId: string, offerId: string, now: Date) {
  const givenBack = await offersGivenBack(db, helperId);
  if (givenBack.some((job) => job.offerId === offerId)) throw new Refusal('offer_gone');
  await db.delete(declines).where(herDecline(helperId, offerId));
  return readOffer(db, helperId, offerId, now);
}
