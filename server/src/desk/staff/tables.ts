import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../../db/columns';

export const staff = pgTable('staff', {
  id: randomId(),
  /** In lower case. It is what they sign in with, and what the log shows. */
  name: text().notNull().unique(),
  /** Null once they have left. The row stays, so that the log keeps their name. */
  passwordHash: text(),
});

const staffId = () =>
  uuid()
    .notNull()
    .references(() => staff.id);

export const staffSessions = pgTable('staff_sessions', {
  tokenHash: text().primaryKey(),
  staffId: staffId(),
  expiresAt: instant().notNull(),
});

/** Ids, amounts and codes. Never personal data, because the log outlives a deleted account. */
export type Logged = { helperId?: string } & Record<string, string | number | null | undefined>;

export const auditLog = pgTable(
  'audit_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    at: instant().notNull(),
    staffId: staffId(),
    action: text().notNull(),
    helperId: uuid(),
    details: jsonb().$type<Logged>().notNull(),
    /** Each copy of a form has its own id, so that a double click acts once. */
    formId: uuid().unique(),
  },
  (table) => [index().on(table.helperId, table.id)]
);
