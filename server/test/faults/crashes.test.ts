import { dayMs, hourMs, startOfLocalWeek } from '@dwj/core/rules/local-time';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { offerBody, ok } from '../support/server';
import { seed, shortOrLong } from './support/length';
import { startTwoServers } from './support/two-servers';

const weekMs = 7 * dayMs;
// Far ahead, so that the sweep of a restarted server finds nothing due until its clock is held.
const firstMonday = startOfLocalWeek('2090-01-15T12:00Z');
const pairsOfRivals = 10;
const startHours = [6, 8, 10, 12, 14];
const centsPerJob = 8046;

const twoHourOffer = (start, externalId?) => {
  const [startAt, endAt] = [start, start + 2 * hourMs].map((ms) => new Date(ms).toISOString());
  return offerBody({ startAt, endAt, externalId });
};

async function expectNewsToCross([first, second], start) {
  const helper = await second.addHelper();
  const live = await helper.openSocket();
  const offer = await ok(first.household.post('/household/offers', twoHourOffer(start)));
  const hears = ({ events }, event) =>
    expect.poll(() => events, { timeout: 5000 }).toContainEqual(expect.objectContaining(event));
  await hears(live, { type: 'offer.new', offer: expect.objectContaining({ id: offer.id }) });

  const job = await ok(helper.post(`/offers/${offer.id}/accept`));
  const chat = await helper.openSocket(`/jobs/${job.id}/chat`);
  await ok(first.household.post(`/household/jobs/${job.id}/messages`, { text: 'Use the gate' }));
  await hears(chat, { message: expect.objectContaining({ text: 'Use the gate' }) });
}

test("an offer and a message posted on one server reach a helper's sockets on the other", async () => {
  const { servers, crashDatabase } = await startTwoServers(firstMonday - dayMs);
  await expectNewsToCross(servers, firstMonday + 8 * hourMs);

  const restart = await crashDatabase();
  await restart();
  for (const pair of [servers, servers.toReversed()]) {
    await vi.waitFor(() => expectNewsToCross(pair, firstMonday + 8 * hourMs), 60_000);
  }
});

/** One week of accepts, check-outs and a payout run, with `fault` striking in the middle of each. */
async function playWeek(world, rivals, monday, fault, [acceptsDone, checkOutsDone]) {
  const { persist, pool, setClock } = world;
  const rowsOf = async (query, ...values) => (await pool.query(query, values)).rows;

  /** Strikes once that many of the calls are answered, while the rest are under way. */
  async function strikeDuring(calls, answersFirst) {
    const repeatsBefore = world.repeats();
    const waiting = calls.map((call, place) => ({ call, place }));
    const answers = [];
    let struck;
    async function sender() {
      for (let next; (next = waiting.shift());) {
        answers[next.place] = await persist(next.call);
        if (--answersFirst === 0) struck = fault().then((recover) => recover());
      }
    }
    await Promise.all(Array.from({ length: 8 }, sender));
    await struck;
    expect(world.repeats(), 'calls that the fault cut off').toBeGreaterThan(repeatsBefore);
    return answers;
  }

  await setClock(monday - dayMs);
  const attempts = [];
  for (const [place, pair] of rivals.entries()) {
    for (const hour of startHours) {
      const body = twoHourOffer(monday + hour * hourMs, `${monday} ${place} ${hour}`);
      const offer = await ok(persist(({ household }) => household.post('/household/offers', body)));
      attempts.push(...pair.map((helper) => ({ helper, path: `/offers/${offer.id}/accept` })));
    }
  }
  const post =
    ({ helper, path }) =>
    (server) =>
      server.as(helper.accessToken).post(path);
  const accepts = await strikeDuring(attempts.map(post), acceptsDone);
  const won = accepts.flatMap(({ status, body }, place) =>
    status === 200 ? [{ id: body.id, helper: attempts[place].helper }] : []
  );
  expect(won).toHaveLength(attempts.length / 2);
  const jobsOfWeek = `select id, helper_id, state from jobs where start_at > $1 order by id`;
  const acknowledged = (state) =>
    won
      .map(({ id, helper }) => ({ id, helper_id: helper.id, state }))
      .sort((a, b) => (a.id < b.id ? -1 : 1));
  expect(await rowsOf(jobsOfWeek, new Date(monday))).toEqual(acknowledged('Scheduled'));

  await setClock(monday + 16 * hourMs);
  for (const { id } of won) {
    await ok(persist(({ household }) => household.post(`/household/jobs/${id}/confirm-check-in`)));
  }
  const checkOuts = won.map(({ id, helper }) => post({ helper, path: `/jobs/${id}/check-out` }));
  await Promise.all((await strikeDuring(checkOuts, checkOutsDone)).map(ok));
  expect(await rowsOf(jobsOfWeek, new Date(monday))).toEqual(acknowledged('Completed'));

  // One held earning stops the run halfway through its transaction, where the fault finds it.
  const holder = (await pool.connect()).on('error', () => {});
  await holder.query('begin');
  await holder.query('select from ledger_entries where job_id = $1 for update', [won[0].id]);
  const friday = monday + 4 * dayMs + 9 * hourMs;
  const payoutRun = setClock(friday);
  await expect.poll(() => rowsOf('select from pg_locks where not granted')).not.toEqual([]);
  const recover = await fault();
  holder.release(true);
  await recover();
  await payoutRun;
  // Stands for the next sweep, which would come within 30 seconds.
  await setClock(friday);
  return won;
}

test('through kill -9 and database crashes, nothing acknowledged is lost or paid twice', async () => {
  const world = await startTwoServers(firstMonday - dayMs);
  const addHelper = () => world.servers[0].addHelper();
  const rivals = await Promise.all(
    Array.from({ length: pairsOfRivals }, () => Promise.all([addHelper(), addHelper()]))
  );

  // Each week has three faults, so the long run has 51 kills and 9 database crashes.
  let kills = 0;
  const faults = [
    ...Array(shortOrLong(1, 17)).fill(() => world.killServer(kills++ % 2)),
    ...Array(shortOrLong(1, 3)).fill(world.crashDatabase),
  ];
  const moments = fc.sample(
    fc.tuple(fc.integer({ min: 1, max: 50 }), fc.integer({ min: 1, max: 20 })),
    { seed, numRuns: faults.length, unbiased: true }
  );

  const paid = new Map(rivals.flat().map(({ id }) => [id, []]));
  for (const [week, fault] of faults.entries()) {
    const won = await playWeek(world, rivals, firstMonday + week * weekMs, fault, moments[week]);
    for (const [helperId, payouts] of paid) {
      const jobCount = won.filter(({ helper }) => helper.id === helperId).length;
      if (jobCount > 0) payouts.push(jobCount * centsPerJob);
    }
    const { rows } = await world.pool.query(`
      select id,
        array(select amount_cents from payouts where helper_id = h.id order by run_at) as payouts,
        (select coalesce(sum(amount_cents), 0)::int from ledger_entries
          where helper_id = h.id and payout_id is not null) as carried,
        (select count(*)::int from ledger_entries where helper_id = h.id and payout_id is null) as unpaid
      from helpers h`);
    expect(rows).toHaveLength(paid.size);
    for (const { id, ...money } of rows) {
      const payouts = paid.get(id);
      const carried = payouts.reduce((sum, cents) => sum + cents, 0);
      expect(money, `week ${week}`).toEqual({ payouts, carried, unpaid: 0 });
    }
  }
});
