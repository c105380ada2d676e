import type { VerificationState } from '@dwj/core/contract/me';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { markStale } from '../helpers/mark-stale';
import { helpers } from '../helpers/tables';

/** Her row repeats the status of her last submission, because matching reads it there. */
export async function setStatus(tx: Database, helperId: string, verification: VerificationState) {
  await tx.update(helpers).set({ verification }).where(eq(helpers.id, helperId));
  await markStale(tx, [helperId], ['me', 'offers']);
}
