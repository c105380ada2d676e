import type { Cursor } from '@dwj/core/contract/fields';
import { offersPerPage } from '@dwj/core/contract/offers';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { oncePerDatabase } from '../../db/once';
import { toPage } from '../../db/paging';
import { nextMomentIn } from '../../db/week';
import { asMatch, toOffers, type Match } from './match';
import { matches, oneSeeker } from './rule';

const firstId = '00000000-0000-0000-0000-000000000000';
const afterStart = sql`${sql.placeholder('afterStart')}::timestamptz`;
const afterId = sql`${sql.placeholder('afterId')}::uuid`;

// One more than a page tells whether another page follows.
const stillWanted = sql.raw(`${offersPerPage + 1} - cardinality(found)`);

// The index gives each map cell's offers in time order, so a cell is read no further than needed.
const firstInStretch = sql`array(
  select ${asMatch} from (
    select o.* from unnest(h.cells) near (cell), lateral (
      select o.id, o.start_at, o.x, o.y, o.z from offers o
      where o.cell = near.cell and o.start_at >= stretch.since and o.start_at < stretch.until
        and ${matches} and (o.start_at > ${afterStart} or o.id > ${afterId})
      order by o.start_at, o.id limit ${stillWanted}) o
    order by o.start_at, o.id limit ${stillWanted}) o)`;

// Reads stretches of time, each three times as long as the last, until the page is full. Each
// starts when she is next available. A busy city ends in the first; an empty one takes eight.
const pageOfMatches = sql<Match[]>`(
  with recursive search (until, span, found) as (
    select ${afterStart}, interval '30 minutes', '{}'::json[]
    union all
    select stretch.until, span * 3, found || ${firstInStretch}
    from search, lateral (
      select since, case when span < interval '30 days' then since + span else 'infinity' end as until
      from (select ${nextMomentIn('h.availability', 'search.until')} as since offset 0) next) stretch
    where ${stillWanted} > 0 and search.until < 'infinity')
  select to_json(found) from search order by cardinality(found) desc limit 1)`;

const page = oncePerDatabase((db) =>
  db.select({ found: pageOfMatches }).from(oneSeeker()).prepare('offer_page')
);

export async function listOffers(db: Database, helperId: string, now: Date, cursor?: Cursor) {
  // An offer that has started has also expired, so nothing before now needs reading.
  const after = cursor && cursor.at > now ? cursor : { at: now, id: firstId };
  const [seeker] = await page(db).execute({
    helperId,
    now: now.toISOString(),
    afterStart: after.at.toISOString(),
    afterId: after.id,
  });
  const found = await toOffers(db, seeker?.found ?? []);
  const { rows, nextCursor } = toPage(found, offersPerPage, (offer) => offer.startAt);
  return { offers: rows, nextCursor };
}
