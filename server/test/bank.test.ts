import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { newestCode } from './support/codes';
import { staffAt } from './support/desk';
import { bankDetails } from './support/joining';
import { ok, outcome, serverForTests } from './support/server';

const server = serverForTests('PostgreSQL');
const newHelper = () => server.addHelper({ bankVerified: false });
const accountOf = async (helper) => (await ok(helper.get('/me/bank'))).account;
const warningsTo = async ({ phone }) =>
  (await server.smsTo(phone)).filter(({ text }) => text.includes('was changed')).length;

async function freshCode(helper) {
  await ok(helper.post('/me/bank/code'));
  return newestCode(server, helper.phone);
}
const save = (helper, code, changes = {}) =>
  helper.put('/me/bank', { ...bankDetails, code, ...changes });

test('the number keeps its zeros for staff, is encrypted, and comes back to her masked', async () => {
  const helper = await newHelper();
  expect(await accountOf(helper)).toBeNull();
  const typed = { accountNumber: ' 00 9876-1234', branchCode: '051 001' };
  expect(await ok(save(helper, await freshCode(helper), typed))).toEqual({
    account: {
      ...bankDetails,
      accountNumber: undefined,
      accountNumberMasked: '•••• 1234',
      verified: false,
    },
  });
  const { rows } = await server.db.execute(
    sql`select a::text || encode(encrypted_number, 'escape') as stored from bank_accounts a where helper_id = ${helper.id}`
  );
  expect(rows[0].stored).not.toContain('9876123');

  const desk = staffAt(server.origin);
  expect((await desk.open(`/helpers/${helper.id}`)).text).not.toContain('9876');
  expect((await desk.open(`/bank-accounts/${helper.id}`)).text).toContain('number 0098761234');
  const log = (await desk.open(`/log?helperId=${helper.id}`)).text;
  expect(log).toContain('view-bank-number');
  expect(log).not.toContain('98761234');
});

test('each change needs a fresh bank code, which bad details do not use up', async () => {
  const helper = await newHelper();
  await ok(server.open.post('/auth/code', { phone: helper.phone }));
  expect(await outcome(save(helper, await server.lastCode(helper.phone)))).toBe('400 wrong_code');

  const code = await freshCode(helper);
  for (const changes of [
    { accountNumber: '12345' },
    { accountNumber: '123456789012' },
    { branchCode: '51001' },
    { holder: '=SUM(A1)' },
    { bank: '@bank' },
  ]) {
    const { body } = await save(helper, code, changes);
    expect(body).toMatchObject({ code: 'bad_input', details: { field: Object.keys(changes)[0] } });
  }
  const outcomes = await Promise.all([save(helper, code), save(helper, code)].map(outcome));
  expect(outcomes.sort()).toEqual(['200', '400 wrong_code']);
});

test('staff verify the version they saw, and any change undoes it and warns her', async () => {
  const [helper, desk] = [await newHelper(), staffAt(server.origin)];
  await ok(save(helper, await freshCode(helper)));
  await expect.poll(() => warningsTo(helper)).toBe(1);
  const seen = await desk.open(`/bank-accounts/${helper.id}`);
  expect((await desk.open()).html).toContain(seen.path);

  await ok(save(helper, await freshCode(helper), { accountNumber: '5550001234' }));
  await expect.poll(() => warningsTo(helper)).toBe(2);
  const refused = await desk.sendForm(seen, 'verify-bank');
  expect(refused.error).toMatch(/changed her bank details/);
  expect(refused.text).toContain('5550001234');
  expect(await accountOf(helper)).toMatchObject({ verified: false });

  expect((await desk.sendForm(refused, 'verify-bank')).html).not.toContain(seen.path);
  await ok(save(helper, await freshCode(helper), { accountNumber: '555 000 1234' }));
  expect(await accountOf(helper), 'saving the same details').toMatchObject({ verified: true });
  await ok(
    save(helper, await freshCode(helper), { accountNumber: '5550001234', holder: 'B Ncube' })
  );
  expect(await accountOf(helper)).toMatchObject({ verified: false });
});

test('staff can remove details that are not hers, and she is asked for new ones', async () => {
  const helper = await server.addHelper({ bankVerified: true });
  await staffAt(server.origin).submit(`/bank-accounts/${helper.id}`, 'refuse-bank');
  expect(await accountOf(helper)).toBeNull();
  expect((await ok(helper.get('/alerts'))).alerts).toMatchObject([{ kind: 'bank_refused' }]);
});

test('the warning of a change is sent later if the SMS gateway is down', async () => {
  const helper = await newHelper();
  const code = await freshCode(helper);
  const send = vi.spyOn(server.services.sms, 'send').mockRejectedValue(new Error('down'));
  await ok(save(helper, code));
  await expect.poll(() => send).toHaveBeenCalledWith(helper.phone, expect.any(String));
  send.mockRestore();
  await server.setClock('2027-01-08 10:10');
  await expect.poll(() => warningsTo(helper)).toBe(1);
});
