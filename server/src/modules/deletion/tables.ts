import { pgTable } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { herId } from '../helpers/tables';

/** Deleted accounts whose data is still to be erased. */
export const pendingPurges = pgTable('pending_purges', {
  helperId: herId().primaryKey(),
  dueAt: instant().notNull(),
});
