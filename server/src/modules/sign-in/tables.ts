import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../../db/columns';

export const codes = pgTable(
  'codes',
  {
    phone: text().notNull(),
    purpose: text({ enum: ['sign-in', 'bank', 'registration'] }).notNull(),
    /** Null once the code is used. */
    hash: text(),
    sentAt: instant().notNull(),
    wrongCount: integer().notNull().default(0),
    lockedUntil: instant(),
  },
  (table) => [primaryKey({ columns: [table.phone, table.purpose] })]
);

export const sessions = pgTable(
  'sessions',
  {
    id: randomId(),
    role: text({ enum: ['helper', 'agent'] }).notNull(),
    accountId: uuid().notNull(),
  },
  (table) => [index().on(table.accountId)]
);

export const tokens = pgTable(
  'tokens',
  {
    hash: text().primaryKey(),
    kind: text({ enum: ['access', 'refresh'] }).notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.sessionId), index().on(table.expiresAt)]
);
