import { inArray } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { helpers } from '../helpers/tables';

const jobsPerBatch = 500;

export function* inBatches<Job>(all: Job[]) {
  for (let first = 0; first < all.length; first += jobsPerBatch) {
    yield all.slice(first, first + jobsPerBatch);
  }
}

/** Works on many jobs under their helpers' locks, taken in order so that two servers cannot jam. */
export async function inLockedBatches(
  db: Database,
  due: { id: string; helperId: string }[],
  work: (tx: Database, jobIds: string[]) => Promise<void>
) {
  for (const batch of inBatches(due)) {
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
