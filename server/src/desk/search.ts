import { text } from '@dwj/core/contract/fields';
import { and, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { plainText } from '../db/plain-text';

/** What the Search form sends. */
export const searchInput = z.object({ q: text(0, 200).default('') });

const anywhere = (word: string) => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

/** Every typed word is part of the text, in any order and any letter case. */
export const holdsWords = (column: SQLWrapper, typed: string) =>
  and(
    ...(typed.match(/\S+/g) ?? []).map(
      (word) => sql`${plainText(column)} like ${plainText(anywhere(word))}`
    )
  );
