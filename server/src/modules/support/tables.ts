import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { helpers } from '../helpers/tables';

/** A helper is here from her first unanswered message until staff answer it. */
export const supportQueue = pgTable(
  'support_queue',
  {
    helperId: uuid()
      .primaryKey()
      .references(() => helpers.id),
    waitingSince: instant().notNull(),
  },
  (table) => [index().on(table.waitingSince)]
);
