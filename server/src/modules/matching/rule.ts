import { sql } from 'drizzle-orm';
import { cellsAround, kmBetweenRows } from '../../db/grid';
import { isLiveState } from '../jobs/tables';
import { floorForOffer, floors } from '../wages/floors';

// The matching rule, written once. In every query that uses it, `h` is a row of `seekers` and `o`
// is a row of offers.

export const now = sql`${sql.placeholder('now')}::timestamptz`;

/** The helpers who may see offers, with all that the rule needs to know of each. Needs `floors`. */
export const seekers = sql`
  select helpers.id, x, y, z, cell, home_lat, home_lng, radius_km, availability,
    coalesce((
      select range_agg(tstzrange(jobs.start_at, jobs.end_at)) from jobs
      where jobs.helper_id = helpers.id and jobs.state ${isLiveState}), '{}') as busy,
    array(
      select offer_id from declines
      where helper_id = helpers.id and hides_until > ${now}) as declined
  from helpers
  where verification = 'Approved' and deleted_at is null
    and (paused_until is null or paused_until <= ${now})`;

export const km = kmBetweenRows('o', 'h');
export const floor = floorForOffer(sql`o.start_at`, now);

const isOpen = sql`o.state = 'Open' and o.expires_at > ${now}`;
export const isLawful = sql`o.hourly_rate_cents >= ${floor}`;
const isNear = sql`${km} <= h.radius_km`;
const isInHerHours = sql`h.availability @> o.slot`;
export const isFreeTime = sql`not h.busy && tstzrange(o.start_at, o.end_at)`;
const isNotDeclined = sql`o.id <> all (h.declined)`;

const isWithinReach = sql`${isNear} and ${isInHerHours}`;

/** Place, hours and her own choice: whether the offer is hers to know of. */
export const suitsHer = sql`${isWithinReach} and ${isNotDeclined}`;

/** The whole rule but her own choice. */
export const isOnOfferToHer = sql`${isOpen} and ${isWithinReach} and ${isFreeTime} and ${isLawful}`;

export const matches = sql`${isOnOfferToHer} and ${isNotDeclined}`;

/** Not part of the rule: it only steers the index to the offers that can be near. */
export const isInHerCells = sql`o.cell = any (h.cells)`;

/** `h` and `floors` for one helper. A preview passes the radius or hours to try in place of hers. */
export function oneSeeker({ radiusKm = 'radius_km', availability = sql`availability` } = {}) {
  // "offset 0" has these worked out once, not again for each offer.
  return sql`(
    select id, x, y, z, busy, declined, availability as saved_availability,
      ${sql.raw(radiusKm)}::float8 as radius_km, ${availability} as availability,
      ${cellsAround('home_lat', 'home_lng', radiusKm)} as cells
    from (${seekers}) seeker where id = ${sql.placeholder('helperId')}::uuid offset 0) h
    cross join ${floors}`;
}
