import { inArray } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { helpers } from '../helpers/tables';

const jobsPerBatch = 500;

/** Works on many jobs under their helpers' locks, taken in order so that two servers cannot jam. */
export async function inLockedBatches(
  db: Database,
  due: { id: string; helperId: string }[],
  work: (tx: Database, jobIds: string[]) => Promise<void>
) {
  for (let first = 0; first < due.length; first += jobsPerBatch) {
    const batch = due.slice(first, first + jobsPerBatch);
    const helperIds = batch.map(({ helperId }) => helperId);
    const jobIds = batch.map(({ id }) => id);
    await db.transaction(async (tx) => {
      await tx
        .select({ id: helpers.id })
        .from(helpers)
        .where(inArray(helpers.id, helperIds))
        .orderBy(helpers.id)
        .for('no key update');
      await work(tx, jobIds);
    });
  }
}
