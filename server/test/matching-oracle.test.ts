import { findBlockProblem } from '@dwj/core/rules/availability';
import { kmBetween } from '@dwj/core/rules/distance';
import { localTime, toClockTime } from '@dwj/core/rules/local-time';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { helpers } from '../src/modules/helpers/tables';
import { findWhomToAlert } from '../src/modules/matching/audience';
import { engines, offerBody, ok, sast, serverForTests } from './support/server';

const [minute, day] = [60_000, 86_400_000];
const postedAt = '2027-02-20 00:00';
const start = Date.parse(sast(postedAt));
const riseAt = Date.parse(sast('2027-03-01 00:00'));

// Even odds across each range: the default leans to small numbers, which would bunch the offers.
const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const offset = between(-2200, 2200).map((steps) => steps / 10_000);
const dayOfBlocks = fc
  .tuple(between(10, 18), between(22, 27), between(0, 2), between(34, 42), between(0, 4))
  .map(
    ([a, b, gap, d, shape]) =>
      [
        [],
        [[a, b]],
        [[a, d]],
        [[a, d]],
        [
          [a, b],
          [b + gap, d],
        ],
      ][shape]
  );
const week = fc.array(dayOfBlocks, { minLength: 7, maxLength: 7 }).map((days) =>
  days.flatMap((blocks, place) =>
    blocks.map(([from, to]) => ({
      weekday: place + 1,
      start: toClockTime(from * 30),
      end: toClockTime(to * 30),
    }))
  )
);
const many = (count, fields) => fc.array(fc.record(fields), { minLength: count, maxLength: count });
const worlds = fc.record({
  centre: fc.constantFrom([-26.2, 28], [-33.9, 18.7], [-23.9, 29.45]),
  minutesOn: between(0, 10 * 1440),
  helpers: many(5, {
    north: offset,
    east: offset,
    radiusKm: between(2, 30),
    availability: week,
    tryWeek: week,
    standing: between(0, 9),
  }),
  offers: many(130, {
    north: offset,
    east: offset,
    day: fc.oneof(
      { weight: 9, arbitrary: between(1, 16) },
      { weight: 1, arbitrary: between(17, 90) }
    ),
    halfHour: between(9, 32),
    halfHours: between(1, 11),
    rate: fc.constantFrom(3023, 3199, 3200, 4000, 4500),
    expiresEarly: fc.constantFrom(0, 0, 0, day / 2),
    fate: between(0, 19),
  }),
});

const floorFor = (offer, now) => (Math.max(now, offer.start) >= riseAt ? 3200 : 3023);

/** The rule as the specification words it, tried on every pair. */
function matches(helper, offer, now) {
  const { weekday, minuteOfDay } = localTime(offer.start);
  const [from, to] = [minuteOfDay, minuteOfDay + (offer.end - offer.start) / minute].map(
    toClockTime
  );
  return (
    helper.verification === 'Approved' &&
    !(helper.pausedUntil > now) &&
    offer.open &&
    offer.expires > now &&
    offer.rate >= floorFor(offer, now) &&
    kmBetween(helper.home, offer.place) <= helper.radiusKm &&
    helper.availability.some(
      (block) => block.weekday === weekday && block.start <= from && to <= block.end
    ) &&
    !helper.jobs.some((job) => job.start < offer.end && offer.start < job.end) &&
    !helper.declined.includes(offer)
  );
}

describe.each(engines)('matching on %s', (engine) => {
  const server = serverForTests(engine);

  async function build(world) {
    await server.db.execute(sql`truncate helpers, offers cascade`);
    await server.setClock(postedAt);
    await server.setWage(3023, '2027-03-01');
    const at = ({ north, east }) => ({ lat: world.centre[0] + north, lng: world.centre[1] + east });
    const addHelper = async ({ radiusKm, availability, standing, tryWeek, ...spot }) => {
      const home = at(spot);
      const verification = standing === 0 ? 'Pending' : 'Approved';
      const helper = await server.addHelper({
        homeLat: home.lat,
        homeLng: home.lng,
        radiusKm,
        availability,
        verification,
      });
      const pausedUntil = standing === 1 ? new Date(start + 5 * day) : null;
      await server.db.update(helpers).set({ pausedUntil }).where(eq(helpers.id, helper.id));
      return { ...helper, home, tryWeek, pausedUntil, jobs: [], declined: [] };
    };
    const addOffer = async (plan) => {
      const from = start + plan.day * day + plan.halfHour * 30 * minute;
      const offer = {
        ...plan,
        place: at(plan),
        start: from,
        end: from + plan.halfHours * 30 * minute,
        expires: from - plan.expiresEarly,
        open: true,
      };
      const [startAt, endAt, expiresAt] = [offer.start, offer.end, offer.expires].map((ms) =>
        new Date(ms).toISOString()
      );
      const body = offerBody({
        jobLat: offer.place.lat,
        jobLng: offer.place.lng,
        hourlyRateCents: plan.rate,
        startAt,
        endAt,
        expiresAt,
      });
      return { ...offer, id: (await server.postOffer(body)).id };
    };
    const built = {
      people: await Promise.all(world.helpers.map(addHelper)),
      offers: await Promise.all(world.offers.map(addOffer)),
    };
    built.offers.sort((a, b) => a.start - b.start || (a.id < b.id ? -1 : 1));
    await server.setWage(3200, '2027-03-01');
    return built;
  }

  async function everyPage(helper, cursor = '') {
    const { offers, nextCursor } = await ok(helper.get(`/offers?cursor=${cursor}`));
    return [offers, ...(nextCursor ? await everyPage(helper, nextCursor) : [])];
  }

  test('list, paging, chart, hints, alerts and accept all agree with a brute-force oracle', async () => {
    const seen = new Set();
    const agrees = fc.asyncProperty(worlds, async (world) => {
      const { people, offers } = await build(world);
      const now = start + world.minutesOn * minute;
      // Held without a sweep, so that expired offers are still stored as open.
      server.services.clock.hold(new Date(now));
      const expected = (helper) => offers.filter((offer) => matches(helper, offer, now));

      for (const offer of offers.filter(({ fate }) => fate < 2 * people.length)) {
        const helper = people[offer.fate % people.length];
        const verb = offer.fate < people.length ? 'accept' : 'decline';
        const allowed = matches(helper, offer, now);
        expect((await helper.post(`/offers/${offer.id}/${verb}`)).status === 200).toBe(allowed);
        seen.add(`${verb} ${allowed}`);
        if (allowed) (verb === 'accept' ? helper.jobs : helper.declined).push(offer);
        if (allowed && verb === 'accept') offer.open = false;
      }

      for (const helper of people) {
        const hers = expected(helper);
        const pages = await everyPage(helper);
        const asShown = (offer) => ({
          id: offer.id,
          startAt: new Date(offer.start).toISOString(),
          hourlyRateCents: offer.rate,
          minWageCentsPerHour: floorFor(offer, now),
          distanceKm: Math.round(kmBetween(helper.home, offer.place)),
        });
        expect(pages.flat()).toMatchObject(hers.map(asShown));
        expect(pages).toHaveLength(Math.ceil(hers.length / 20) || 1);
        if (pages.length > 1) seen.add('a second page');

        const canBringBack = expected({ ...helper, declined: [] }).filter((offer) =>
          helper.declined.includes(offer)
        );
        const declined = await ok(helper.get('/offers/declined'));
        expect(declined.offers).toMatchObject(canBringBack.map(asShown));
        if (canBringBack.length > 0) seen.add('a decline to undo');

        const { offersWithinKm } = await ok(
          helper.post('/offers/chart', { availability: helper.tryWeek })
        );
        expect(offersWithinKm).toEqual(
          Array.from(
            { length: 31 },
            (_, radiusKm) => expected({ ...helper, radiusKm, availability: helper.tryWeek }).length
          )
        );

        const { widerRadius, longerDay } = await ok(helper.get('/offers/hints'));
        const gain = (change) => expected({ ...helper, ...change }).length - hers.length;
        const wholeDay = (weekday) => [
          ...helper.availability,
          { weekday, start: '05:00', end: '21:00' },
        ];
        expect(widerRadius === null).toBe(gain({ radiusKm: 30 }) === 0);
        expect(longerDay?.count ?? 0).toBe(
          Math.max(
            ...[1, 2, 3, 4, 5, 6, 7].map((weekday) => gain({ availability: wholeDay(weekday) }))
          )
        );
        if (widerRadius) expect(gain({ radiusKm: widerRadius.radiusKm })).toBe(widerRadius.count);
        if (longerDay) {
          expect(gain({ availability: longerDay.availability })).toBe(longerDay.count);
          expect(findBlockProblem(longerDay.availability)).toBeNull();
        }
        if (widerRadius && longerDay) seen.add('both hints');
      }

      for (const offer of offers) {
        const told = await findWhomToAlert(server.db, offer.id, new Date(now));
        expect(told.map(({ helperId }) => helperId).sort()).toEqual(
          people
            .filter((helper) => matches(helper, offer, now))
            .map(({ id }) => id)
            .sort()
        );
      }
    });
    await fc.assert(agrees, { seed: 2027, numRuns: 6, endOnFailure: true });
    expect([...seen].sort()).toEqual([
      'a decline to undo',
      'a second page',
      'accept false',
      'accept true',
      'both hints',
      'decline false',
      'decline true',
    ]);
  });
});
