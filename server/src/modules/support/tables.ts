import { index, pgTable } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { herId } from '../helpers/tables';

/** A helper is here from her first unanswered message until staff answer it. */
export const supportQueue = pgTable(
  'support_queue',
  {
    helperId: herId().primaryKey(),
    waitingSince: instant().notNull(),
  },
  (table) => [index().on(table.waitingSince)]
);
