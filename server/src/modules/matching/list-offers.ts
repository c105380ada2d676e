import { toCursor, type Cursor } from '@dwj/core/contract/fields';
import { offersPerPage } from '@dwj/core/contract/offers';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { preparedOnce } from '../../db/prepared';
import { offers } from '../offers/tables';
import { cardColumns, toOffer } from './offer-card';
import { floor, isInHerCells, km, matches, oneSeeker } from './rule';

const firstId = '00000000-0000-0000-0000-000000000000';
const rowsWanted = sql.raw(String(offersPerPage + 1));
const afterStart = sql`${sql.placeholder('afterStart')}::timestamptz`;
const afterId = sql`${sql.placeholder('afterId')}::uuid`;

const page = preparedOnce((db) =>
  db
    .select({ ...cardColumns, km: sql<number>`page.km`, floor: sql<number>`page.floor` })
    .from(
      sql`(
        select o.id, o.start_at, ${km} as km, ${floor} as floor from ${oneSeeker()}, offers o
        where ${isInHerCells} and ${matches} and (o.start_at, o.id) > (${afterStart}, ${afterId})
        order by o.start_at, o.id limit ${rowsWanted}) page`
    )
    .innerJoin(offers, sql`${offers.id} = page.id`)
    .orderBy(sql`page.start_at, page.id`)
    .prepare('offer_page')
);

export async function listOffers(db: Database, helperId: string, now: Date, after?: Cursor) {
  const rows = await page(db).execute({
    helperId,
    now: now.toISOString(),
    afterStart: (after?.at ?? now).toISOString(),
    afterId: after?.id ?? firstId,
  });
  const listed = rows.slice(0, offersPerPage).map((row) => toOffer(row, row.km, row.floor));
  const last = rows.length > offersPerPage ? listed.at(-1) : undefined;
  return { offers: listed, nextCursor: last ? toCursor(last.startAt, last.id) : null };
}
