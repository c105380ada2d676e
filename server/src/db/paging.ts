import { toCursor, type Cursor } from '@dwj/core/contract/fields';
import { sql, type Column } from 'drizzle-orm';

/** For an answer made of several queries, which must all see the same moment. */
export const oneSnapshot = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

/** The rows that follow a cursor, in a list that runs from newest to oldest. */
export const isBefore = (at: Column, id: Column, cursor?: Cursor) =>
  cursor && sql`(${at}, ${id}) < (${cursor.at}::timestamptz, ${cursor.id}::uuid)`;

/** Give it one row more than the page holds, which tells whether another page follows. */
export function toPage<Row extends { id: string }>(
  fetched: Row[],
  size: number,
  timeOf: (row: Row) => Date | string
) {
  const rows = fetched.slice(0, size);
  const last = fetched.length > size ? rows.at(-1) : undefined;
  return { rows, nextCursor: last ? toCursor(timeOf(last), last.id) : null };
}
