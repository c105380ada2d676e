import { text } from '@dwj/core/contract/fields';
import { and, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

/** What the Search form sends. */
export const searchInput = z.object({ q: text(0, 200).default('') });

// People search for "Andre" and "N'wa", where the app may hold "André" and "N’wa".
const plain = (words: SQLWrapper | string) =>
  sql`lower(regexp_replace(normalize(${words}::text, nfd), '[\\u0300-\\u036f’'']', '', 'g'))`;

/** Every typed word is part of the text, in any order and any letter case. */
export const holdsWords = (column: SQLWrapper, typed: string) =>
  and(
    ...(typed.match(/\S+/g) ?? []).map(
      (word) => sql`strpos(${plain(sql`(${column})`)}, ${plain(word)}) > 0`
    )
  );
