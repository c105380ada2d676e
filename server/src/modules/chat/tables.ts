import { senders } from '@dwj/core/contract/messages';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { herId } from '../helpers/tables';

export const messages = pgTable(
  'messages',
  {
    /** The job's id, or the helper's for her thread with support. */
    threadId: uuid().notNull(),
    seq: integer().notNull(),
    helperId: herId(),
    sender: text({ enum: senders }).notNull(),
    clientId: text().notNull(),
    text: text().notNull(),
    photoId: uuid(),
    /** The job that a message to support is about. */
    jobId: uuid(),
    sentAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.seq] }),
    unique('messages_sent_once').on(table.threadId, table.sender, table.clientId),
    index().on(table.helperId),
    index()
      .on(table.photoId)
      .where(sql`photo_id is not null`),
  ]
);
