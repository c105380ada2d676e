import { parse } from 'csv-parse/sync';
import { expect, onTestFinished, test } from 'vitest';
import { toSmsText, urgentKinds } from '../src/modules/alerts/sms-words';
import { settlePayout } from '../src/modules/wallet/settle-payouts';
import { staffAt } from './support/desk';
import { newPostgresDatabase, ok, startServer } from './support/server';
import { alertsOf, atTheHouse, book, payoutsOf, walletOf, workMonday } from './support/work';

async function start(engine) {
  const server = await startServer(engine);
  onTestFinished(() => server.stop());
  return server;
}

test('a batch keeps the verified details, marks repeats, and a failure returns the money once', async () => {
  const server = await start('PostgreSQL');
  const desk = staffAt(server.origin);
  const her = await server.addHelper();
  await workMonday(server, await book(server, her, undefined, { transportCents: 1908 }));
  await server.db.execute(
    `update bank_accounts set holder = '=SUM(A1), "T"', branch_code = '051001'`
  );
  await server.setClock('2027-01-15 09:00');
  await server.db.execute(`update bank_accounts set holder = 'Changed', verified = false`);
  expect(await walletOf(her)).toMatchObject({ payoutHold: 'bank_unverified' });

  const { path } = await desk.submit('/payouts', 'make-payout-batch');
  expect((await desk.submit(path, 'mark-batch-paid')).error).toContain('Download');
  const first = await desk.submit(path, 'download-payout-batch');
  const second = await desk.submit(path, 'download-payout-batch');
  expect(parse(first.bytes, { columns: true })).toMatchObject([
    {
      batch: '1',
      copy: 'original',
      holder: `'=SUM(A1), "T"`,
      branch_code: '051001',
      account_number: '0012345678',
      amount_rand: '140.00',
    },
  ]);
  const batch = (q) => desk.open(`${path}?${new URLSearchParams({ q })}`);
  const [{ reference }] = parse(first.bytes, { columns: true });
  expect((await batch(`${reference} sum`)).text).toContain(reference);
  expect((await batch('Changed')).text).toMatch(/drops the leading zeros.*No payout in this batch/);
  expect(second.headers.get('content-disposition')).toContain('payouts-0001-repeat-1.csv');

  const [{ id }] = await payoutsOf(her);
  const settle = (outcome) => settlePayout(server.db, id, outcome, server.services.clock.now());
  const failure = { status: 'Failed', failureReason: 'Account closed' };
  await Promise.all([settle(failure), settle(failure)]);
  await expect(settle({ status: 'Paid' })).rejects.toMatchObject({ code: 'payout_settled' });
  expect(await walletOf(her)).toMatchObject({ availableCents: 14000, inFlightCents: 0 });
  expect(await alertsOf(her)).toMatchObject([{ kind: 'payout_failed', amountCents: 14000 }]);
  await expect
    .poll(() => server.smsTo(her.phone))
    .toEqual([{ text: expect.stringContaining('R 140,00 failed') }]);

  await server.setClock('2027-01-22 09:00');
  expect(await payoutsOf(her)).toMatchObject([{ status: 'Failed', reason: 'Account closed' }]);
});

test('two servers that run the same Friday at once pay each helper once', async () => {
  const database = await newPostgresDatabase();
  const [one, two] = [await start(database), await start(database)];
  const helpers = await Promise.all(Array.from({ length: 30 }, () => one.addHelper()));
  const jobs = await Promise.all(helpers.map((helper) => book(one, helper)));
  await one.setClock('2027-01-11 08:00');
  await Promise.all(jobs.map((job) => ok(job.act('check-in', atTheHouse))));

  // Nobody checked out, so both servers also race to complete every job.
  await Promise.all([one, two].map((server) => server.setClock('2027-01-15 09:00')));
  for (const helper of helpers) {
    expect(await walletOf(helper)).toMatchObject({
      availableCents: 0,
      transactions: [
        { type: 'Payout', amountCents: 14092 },
        { type: 'Earning', amountCents: 14092 },
      ],
    });
  }
});

test('every alert SMS fits one message in plain characters, in every language', () => {
  for (const kind of urgentKinds) {
    for (const language of ['en', 'zu', 'xh', 'af']) {
      const facts = { kind, amountCents: 9_999_999, jobStartAt: new Date('2027-12-28T10:00Z') };
      expect(toSmsText(facts, language)).toMatch(/^[\w .,:/-]{40,160}$/);
    }
  }
});
