import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../../db/columns';
import { herId } from '../helpers/tables';

export const agents = pgTable('agents', {
  id: randomId(),
  phone: text().notNull().unique(),
  name: text().notNull(),
  createdAt: instant().notNull(),
  revokedAt: instant(),
});

/** An agent's leave to fill in an account. It ends with the registration, or when she signs in. */
export const unfinishedRegistrations = pgTable(
  'unfinished_registrations',
  {
    helperId: herId().primaryKey(),
    agentId: uuid()
      .notNull()
      .references(() => agents.id),
    /** When she last gave the agent a code. */
    consentedAt: instant().notNull(),
  },
  (table) => [index().on(table.agentId, table.consentedAt)]
);
