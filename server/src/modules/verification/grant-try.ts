import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { found, Refusal } from '../../refusal';
import { markStale } from '../helpers/mark-stale';
import { lockHelper } from '../helpers/queries';
import { readSubmissions, triesLeftAfter } from './queries';
import { idSubmissions } from './tables';

/** Gives one more try to a helper who has none left. */
export async function grantTry(tx: Database, helperId: string) {
  await lockHelper(tx, helperId);
  const submissions = await readSubmissions(tx, helperId);
  if (triesLeftAfter(submissions) > 0) throw new Refusal('id_tries_remain');
  await tx
    .update(idSubmissions)
    .set({ excused: true })
    .where(eq(idSubmissions.id, found(submissions).id));
  await markStale(tx, [helperId], ['me']);
}
