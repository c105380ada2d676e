import { toCursor, type Cursor } from '@dwj/core/contract/fields';
import { offersPerPage } from '@dwj/core/contract/offers';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { kmBetweenRows } from '../../db/grid';
import { preparedOnce } from '../../db/prepared';
import { nextMomentIn } from '../../db/week';
import { offers } from '../offers/tables';
import { cardColumns, toOffer } from './offer-card';
import { matches, oneSeeker } from './rule';

const firstId = '00000000-0000-0000-0000-000000000000';
const afterStart = sql`${sql.placeholder('afterStart')}::timestamptz`;
const afterId = sql`${sql.placeholder('afterId')}::uuid`;

// One more than a page tells whether another page follows.
const stillWanted = sql.raw(`${offersPerPage + 1} - cardinality(ids)`);

// The index gives each map cell's offers in time order, so a cell is read no further than needed.
const firstInStretch = sql`array(
  select o.id from unnest(h.cells) near (cell), lateral (
    select o.id, o.start_at from offers o
    where o.cell = near.cell and o.start_at >= stretch.since and o.start_at < stretch.until
      and ${matches} and (o.start_at > ${afterStart} or o.id > ${afterId})
    order by o.start_at, o.id limit ${stillWanted}) o
  order by o.start_at, o.id limit ${stillWanted})`;

// Reads stretches of time, each three times as long as the last, until the page is full. Each
// starts when she is next available. A busy city ends in the first; an empty one takes eight.
const pageIds = sql`(
  with recursive search (until, span, ids) as (
    select ${afterStart}, interval '30 minutes', '{}'::uuid[]
    union all
    select stretch.until, span * 3, ids || ${firstInStretch}
    from search, lateral (
      select since, case when span < interval '30 days' then since + span else 'infinity' end as until
      from (select ${nextMomentIn('h.availability', 'search.until')} as since offset 0) next) stretch
    where ${stillWanted} > 0 and search.until < 'infinity')
  select ids from search order by cardinality(ids) desc limit 1)`;

const page = preparedOnce((db) =>
  db
    .select({ ...cardColumns, km: sql<number>`${kmBetweenRows('offers', 'h')}` })
    .from(sql`${oneSeeker()} cross join lateral unnest(${pageIds}) page (id)`)
    .innerJoin(offers, sql`${offers.id} = page.id`)
    .orderBy(offers.startAt, offers.id)
    .prepare('offer_page')
);

export async function listOffers(db: Database, helperId: string, now: Date, cursor?: Cursor) {
  // An offer that has started has also expired, so nothing before now needs reading.
  const after = cursor && cursor.at > now ? cursor : { at: now, id: firstId };
  const rows = await page(db).execute({
    helperId,
    now: now.toISOString(),
    afterStart: after.at.toISOString(),
    afterId: after.id,
  });
  const listed = rows.slice(0, offersPerPage).map(({ km, ...card }) => toOffer(card, km));
  const last = rows.length > offersPerPage ? listed.at(-1) : undefined;
  return { offers: listed, nextCursor: last ? toCursor(last.startAt, last.id) : null };
}
