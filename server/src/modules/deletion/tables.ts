import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { helpers } from '../helpers/tables';

/** Deleted accounts whose data is still to be erased. */
export const pendingPurges = pgTable('pending_purges', {
  helperId: uuid()
    .primaryKey()
    .references(() => helpers.id),
  dueAt: instant().notNull(),
});
