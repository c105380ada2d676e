import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const allowances = pgTable('allowances', {
  key: text().primaryKey(),
  used: integer().notNull(),
  resetsAt: instant().notNull(),
});
