import { sql, type SQLWrapper } from 'drizzle-orm';

/**
 * People search for "Andre" and "N'wa", where the app may hold "André" and "N’wa".
 * An index holds this expression, so a change to it needs a migration.
 */
export const plainText = (words: SQLWrapper | string) =>
  sql`lower(regexp_replace(normalize((${words})::text, nfd), '[\\u0300-\\u036f’'']', '', 'g'))`;
