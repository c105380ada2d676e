import { sql } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { bytes, instant, randomId } from '../../db/columns';
import { herId } from '../helpers/tables';

export const photos = pgTable(
  'photos',
  {
    id: randomId(),
    /** Whose ID, chat or report it belongs to. It is erased with her account. */
    helperId: herId(),
    /** Only staff see an identity photo. An attachment belongs to a message or a report. */
    kind: text({ enum: ['identity', 'attachment'] }).notNull(),
    encryptedJpeg: bytes().notNull(),
    /** When an upload that nothing has used is dropped. Null once it is used. */
    dropAt: instant(),
  },
  (table) => [
    index().on(table.helperId),
    index()
      .on(table.dropAt)
      .where(sql`drop_at is not null`),
  ]
);
