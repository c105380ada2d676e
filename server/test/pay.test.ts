import { beforeEach, expect, test } from 'vitest';
import { staffAt } from './support/desk';
import { ok, outcome, sast, serverForTests } from './support/server';
import {
  alertsOf,
  atTheHouse,
  book,
  payoutsOf,
  startOver,
  walletOf,
  workMonday,
} from './support/work';

const server = serverForTests();
let her, desk;
beforeEach(async () => {
  await server.setWage(3023, '2027-01-10');
  await startOver(server);
  her = await server.addHelper();
  desk ??= staffAt(server.origin);
});
const amounts = async (helper) =>
  (await walletOf(helper)).transactions.map(({ amountCents }) => amountCents).sort((a, b) => a - b);

test('the accepted total is the pay whatever the clocked times, and waits exactly 48 hours', async () => {
  const job = await book(server, her);
  await server.setClock('2027-01-11 08:20');
  await ok(job.act('check-in', atTheHouse));
  await server.setClock('2027-01-11 11:50');
  await Promise.all([ok(job.act('check-out')), ok(job.act('check-out'))]);
  await server.setClock('2027-01-13 11:49:59');
  expect(await walletOf(her)).toMatchObject({ pendingCents: 14092, availableCents: 0 });
  await server.setClock('2027-01-13 11:50:00');
  expect(await walletOf(her)).toMatchObject({
    pendingCents: 0,
    availableCents: 14092,
    nextPayoutAt: sast('2027-01-15 09:00'),
    transactions: [{ type: 'Earning', amountCents: 14092, status: 'Available' }],
  });
  expect(await outcome(job.household('dispute', { reason: 'Late' }))).toBe('409 dispute_closed');
});

test('a forgotten check-out completes 12 hours after the end, dated at the end', async () => {
  const job = await book(server, her);
  await server.setClock('2027-01-11 08:00');
  await ok(job.household('confirm-check-in'));
  await server.setClock('2027-01-11 23:59:59');
  expect(await job.read()).toMatchObject({ state: 'InProgress' });
  await server.setClock('2027-01-12 00:00');
  expect(await ok(job.act('check-out'))).toMatchObject({ checkOutAt: sast('2027-01-11 12:00') });
  expect((await walletOf(her)).transactions).toMatchObject([
    { availableAt: sast('2027-01-13 12:00') },
  ]);
});

test('a rise after acceptance is made up beside the Earning, also when it is entered late', async () => {
  const job = await book(server, her);
  await server.setWage(3200, '2027-01-10');
  await workMonday(server, job);
  expect(await amounts(her)).toEqual([708, 14092]);
  await server.setWage(3250, '2027-01-10');
  await server.setWage(3250, '2027-01-10');
  expect(await amounts(her)).toEqual([200, 708, 14092]);
  expect(await walletOf(her)).toMatchObject({ pendingCents: 15000 });
});

test('a dispute holds the pay, shows its reason, and never cuts below the floor for time worked', async () => {
  const job = await book(server, her);
  await workMonday(server, job);
  await ok(job.household('dispute', { reason: 'No ironing. Call 082 123 4567' }));
  expect(await job.read()).toMatchObject({ disputeReason: 'No ironing. Call •••' });
  await server.setClock('2027-01-16 10:00');
  expect(await walletOf(her)).toMatchObject({ pendingCents: 14092, inFlightCents: 0 });
  expect(await outcome(her.delete('/me'))).toBe('409 deletion_disputed_jobs');

  const resolve = (typed) => desk.submit(`/jobs/${job.id}`, 'resolve-dispute', typed);
  expect((await resolve({ reduction: '20,01', reason: 'Ironing' })).error).toContain('R 20,00');
  expect((await resolve({ reduction: '20', reason: '' })).text).toContain('Tell her why');
  await resolve({ reduction: 'R20', reason: 'Ironing' });
  expect(await walletOf(her)).toMatchObject({
    availableCents: 12092,
    transactions: [{ amountCents: -2000, reason: 'Ironing' }, { amountCents: 14092 }],
  });
  expect(await alertsOf(her)).toMatchObject([{ kind: 'dispute_resolved', amountCents: 12092 }]);
  expect(await outcome(job.household('dispute', { reason: 'Again' }))).toBe('409 dispute_closed');
});

test('her own report about pay does not hold it', async () => {
  const job = await book(server, her);
  await workMonday(server, job);
  await ok(her.post('/reports', { category: 'pay', text: 'I worked for longer', jobId: job.id }));
  await server.setClock('2027-01-13 12:00');
  expect(await walletOf(her)).toMatchObject({ availableCents: 14092 });
});

test('R 50,00 is paid, R 49,99 carries over, and a missing bank holds the payout and says so', async () => {
  const [short, unbanked] = [
    await server.addHelper(),
    await server.addHelper({ bankVerified: false }),
  ];
  const oneHour = (hourlyRateCents) => ({
    endAt: sast('2027-01-11 09:00'),
    hourlyRateCents,
    transportCents: 0,
  });
  await workMonday(
    server,
    await book(server, her, undefined, oneHour(5000)),
    await book(server, short, undefined, oneHour(4999)),
    await book(server, unbanked)
  );
  await server.setClock('2027-01-15 08:59:59');
  expect(await payoutsOf(her)).toEqual([]);
  await server.setClock('2027-01-15 09:00');
  expect(await walletOf(her)).toMatchObject({ availableCents: 0, inFlightCents: 5000 });
  expect(await walletOf(short)).toMatchObject({
    availableCents: 4999,
    payoutHold: 'under_minimum',
  });
  expect(await walletOf(unbanked)).toMatchObject({
    availableCents: 14092,
    payoutHold: expect.stringMatching(/bank/),
  });
  const closing = await desk.submit(`/helpers/${unbanked.id}`, 'pay-closing-balance');
  expect(closing.error).toContain('no verified bank');
});

test('after a Friday of downtime, one payout holds only what was Available at 09:00', async () => {
  const forgotten = await book(server, her);
  const wednesday = await book(server, her, '2027-01-13 08:00');
  await server.setClock('2027-01-13 08:00');
  await ok(wednesday.act('check-in', atTheHouse));
  await ok(forgotten.household('confirm-check-in'));
  await server.setClock('2027-01-16 10:00');
  await server.setClock('2027-01-16 10:01');
  expect(await payoutsOf(her)).toMatchObject([{ amountCents: 14092, status: 'Pending' }]);
  expect(await walletOf(her)).toMatchObject({ availableCents: 14092, pendingCents: 0 });
});

test('staff confirm, dispute, adjust and settle from the desk, and take off only unpaid money', async () => {
  const [job, dropped] = [await book(server, her), await book(server, her, '2027-01-12 08:00')];
  const [jobPage, herPage] = [`/jobs/${job.id}`, `/helpers/${her.id}`];
  const adjust = (page, amount) => desk.submit(page, 'adjust-pay', { amount, reason: 'Taxi fare' });
  await server.setClock('2027-01-12 13:00');
  await desk.submit(`/jobs/${dropped.id}`, 'cancel-for-household');
  expect(await dropped.read()).toMatchObject({ state: 'CancelledByHousehold' });
  await desk.submit(jobPage, 'confirm-check-in');
  await desk.submit(jobPage, 'dispute-job', { reason: 'Checking the hours' });
  await desk.submit(jobPage, 'resolve-dispute');
  await adjust(jobPage, '-R 0,92');
  await adjust(herPage, '36,50');
  expect((await adjust(herPage, '-36,51')).error).toContain('At most R 36,50');
  expect(await walletOf(her)).toMatchObject({ pendingCents: 14000, availableCents: 3650 });

  await server.setClock('2027-01-15 09:00');
  expect((await adjust(jobPage, '-1')).error).toContain('At most R 0,00');
  const [failed] = await payoutsOf(her);
  await desk.submit(`/payouts/${failed.id}`, 'mark-payout-failed', { reason: 'Account closed' });
  await server.setClock('2027-01-22 09:00');
  const [again] = await payoutsOf(her);
  await desk.submit(
    (await desk.submit('/payouts', 'make-payout-batch')).path,
    'download-payout-batch'
  );
  await desk.submit(`/payouts/${again.id}`, 'mark-payout-paid');
  expect(await payoutsOf(her)).toMatchObject([
    { amountCents: 17650, status: 'Paid' },
    { amountCents: 17650, status: 'Failed' },
  ]);
});

test('her transactions page through earnings and payouts, newest first, with none lost', async () => {
  await server.db.execute(`
    insert into ledger_entries (key, helper_id, type, amount_cents, created_at, available_at)
    select 'test:' || n, '${her.id}', 'Adjustment', 200, at, at
    from generate_series(1, 40) n, cast('2027-01-08 08:00Z' as timestamptz) at`);
  await server.setClock('2027-01-15 09:00');
  const first = await walletOf(her);
  const second = await ok(her.get(`/wallet?cursor=${first.nextCursor}`));
  expect(first.transactions[0]).toMatchObject({ type: 'Payout', amountCents: 8000 });
  expect([first.transactions.length, second.nextCursor]).toEqual([30, null]);
  expect(new Set([...first.transactions, ...second.transactions].map(({ id }) => id)).size).toBe(
    41
  );
});

test('deletion names what blocks it, and after a closing balance her number starts blank', async () => {
  const job = await book(server, her, undefined, {
    endAt: sast('2027-01-11 09:00'),
    transportCents: 0,
  });
  expect(await outcome(her.delete('/me'))).toBe('409 deletion_live_jobs');
  await workMonday(server, job);
  await server.setClock('2027-01-13 12:00');
  await desk.submit(`/helpers/${her.id}`, 'pay-closing-balance');
  expect((await her.delete('/me')).body).toMatchObject({
    code: 'deletion_unpaid_money',
    details: { unpaidCents: 3023 },
  });
  const { path } = await desk.submit('/payouts', 'make-payout-batch');
  await desk.submit(path, 'download-payout-batch');
  await desk.submit(path, 'mark-batch-paid');

  await ok(her.delete('/me'));
  expect(await outcome(her.get('/wallet'))).toBe('401 signed_out');
  await ok(server.open.post('/auth/code', { phone: her.phone }));
  const code = await server.lastCode(her.phone);
  const { accessToken } = await ok(server.open.post('/auth/verify', { phone: her.phone, code }));
  expect(await ok(server.as(accessToken).get('/me'))).toMatchObject({ hasProfile: false });
  expect(await walletOf(server.as(accessToken))).toMatchObject({ transactions: [] });
});
