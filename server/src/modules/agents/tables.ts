import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../../db/columns';

export const agents = pgTable('agents', {
  id: randomId(),
  phone: text().notNull().unique(),
  name: text().notNull(),
  createdAt: instant().notNull(),
  revokedAt: instant(),
});
