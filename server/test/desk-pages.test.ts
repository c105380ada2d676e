import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { staffAt } from './support/desk';
import { profile } from './support/joining';
import { ok, sast, serverForTests, startServer } from './support/server';
import { book, walletOf, workMonday } from './support/work';

const server = serverForTests();
beforeEach(() => server.setClock('2027-01-08 10:00'));

const typedOffer = {
  householdFirstName: '<b>Anna</b>',
  suburb: 'Mayfair',
  address: '12 "Sample" Road',
  position: '-26,2 28',
  date: '11/1/2027',
  start: '8',
  end: '12h00',
  rate: 'R 30,23',
  transport: '20',
  tasks: 'Cleaning\r\n\r\n Ironing ',
};

test('a helper is found by her number or name as people type them', async () => {
  const [helper, other] = [await server.addHelper(), await server.addHelper()];
  await ok(helper.put('/me/profile', { ...profile, homeSuburb: 'Tembisa' }));
  const desk = staffAt(server.origin);
  const finds = async (q) => {
    const { html } = await desk.open(`/helpers?${new URLSearchParams({ q })}`);
    return [helper, other].filter(({ id }) => html.includes(`/helpers/${id}`));
  };
  const spaced = helper.phone.replace(/\+27(..)(...)/, '0$1 $2 ');
  for (const q of [spaced, helper.id, 'ZOE', " n'wa  zoë"])
    expect(await finds(q), q).toEqual([helper]);
  for (const q of ['%', 'Z_e', '\\', 'zoe sample']) expect(await finds(q), q).toEqual([]);
  expect(await finds('')).toHaveLength(2);
  expect((await desk.open(`/helpers/${helper.id}`)).text).not.toMatch(/Tembisa|26\.2/);
});

test('staff post an offer in rand and South African time, and withdraw it', async () => {
  const [helper, desk] = [await server.addHelper(), staffAt(server.origin)];
  const list = await desk.submit('/offers/new', 'post-offer', typedOffer);
  expect(list.notice).toBe('Posted: R 140,92 for Mon 11 Jan 2027, 08:00–12:00.');
  expect(list.text).toContain('<b>Anna</b>, Mayfair');
  const { offers } = await ok(helper.get('/offers'));
  const startAt = sast('2027-01-11 08:00');
  expect(offers).toMatchObject([
    { startAt, expiresAt: startAt, totalCents: 14092, tasks: ['Cleaning', 'Ironing'] },
  ]);
  await desk.sendForm(list, 'withdraw-offer', { id: offers[0].id });
  expect((await ok(helper.get('/offers'))).offers).toEqual([]);

  const taken = await server.postOffer();
  const stale = await desk.open('/offers?q=mayfair');
  await ok(helper.post(`/offers/${taken.id}/accept`));
  expect((await desk.sendForm(stale, 'withdraw-offer')).error).toMatch(/has accepted/);
});

test('a refused offer names the field and keeps all that was typed', async () => {
  const desk = staffAt(server.origin);
  for (const [field, typed, message] of [
    ['rate', '30,22', /below the minimum wage of R 30,23/],
    ['rate', '1,234', /amount in rand/],
    ['end', '7', /after the start/],
    ['position', '26.2, 28', /in South Africa/],
    ['position', '-260, 280', /in South Africa/],
    ['date', '7/1/2027', /already passed/],
    ['expiryTime', '9', /Cannot be after the start/],
    ['suburb', ' ', /Must be filled in/],
  ]) {
    const page = await desk.submit('/offers/new', 'post-offer', { ...typedOffer, [field]: typed });
    expect(page.error, field).toMatch(message);
    expect(page.html).toMatch(new RegExp(`name="${field}" value="${typed}"[^>]*invalid="true"`));
    expect(page.html).toContain('value="12 &quot;Sample&quot; Road"');
    expect(page.text).toContain('Cleaning Ironing');
  }
  expect((await desk.open('/offers')).text).toContain('No open offer');
});

test('the desk warns from February until the new minimum wage is entered', async () => {
  const [helper, desk] = [await server.addHelper(), staffAt(server.origin)];
  const warns = async () => /from 1 March 2027 has not been entered/.test((await desk.open()).text);
  const check = (rate, date) => desk.submit('/minimum-wage', 'check-minimum-wage', { rate, date });
  const enter = async (rate, date) => desk.sendForm(await check(rate, date), 'set-minimum-wage');
  await server.setClock('2027-01-31 23:59');
  expect(await warns()).toBe(false);
  await server.setClock('2027-02-01 00:00');
  expect(await warns()).toBe(true);
  await server.postOffer({ startAt: sast('2027-03-01 08:00') });
  expect((await ok(helper.get('/offers'))).offers).toHaveLength(1);

  for (const slip of ['3200', '3,20']) {
    expect((await check(slip, '1/3/2027')).error).toMatch(/before that date is R 30,23/);
  }
  const typedAddress = await desk.submit('/minimum-wage/2027-03-01/32000', 'set-minimum-wage');
  expect(typedAddress.error).toMatch(/before that date is R 30,23/);
  await enter('32', '3/2/2027');
  expect(await warns(), 'with a wrong date').toBe(true);
  await desk.submit('/minimum-wage', 'remove-minimum-wage', { effectiveFrom: '2027-02-03' });

  const page = await enter('R32,00', '1/3/2027');
  expect(page.text).toMatch(/1 Mar 2027 R 32,00 Remove Sun 1 Mar 2026 R 30,23 In force/);
  expect([await warns(), (await ok(helper.get('/offers'))).offers]).toEqual([false, []]);

  await server.setClock('2027-03-01 00:00');
  const form = (await desk.open('/minimum-wage')).forms[0];
  const removal = { ...form, _action: 'remove-minimum-wage', effectiveFrom: '2027-03-01' };
  expect((await desk.send('/minimum-wage', removal)).error).toMatch(/has taken effect/);
});

test('staff see what a new minimum wage will pay out, and nothing changes until they confirm', async () => {
  const server = await startServer('PostgreSQL');
  onTestFinished(() => server.stop());
  const [her, wellPaid, desk] = [
    await server.addHelper(),
    await server.addHelper(),
    staffAt(server.origin),
  ];
  const worked = [
    await book(server, her),
    await book(server, wellPaid, undefined, { hourlyRateCents: 3300 }),
  ];
  await book(server, her, '2027-01-12 08:00');
  await server.postOffer({ startAt: sast('2027-01-13 08:00'), hourlyRateCents: 3099 });
  await server.postOffer({ startAt: sast('2027-01-13 08:00'), hourlyRateCents: 3200 });
  await workMonday(server, ...worked);
  const check = (rate, date) => desk.submit('/minimum-wage', 'check-minimum-wage', { rate, date });
  async function pendingAfterSweep() {
    await server.sweeper.run();
    return (await walletOf(her)).pendingCents;
  }

  const tomorrow = await check('31', '12/1/2027');
  expect(tomorrow.text).toMatch(/now 0, by R 0,00 in all .* finished 1 .* hidden 1 Save/);
  const page = await check('31', '1/1/2027');
  expect(page.text).toMatch(
    /now 1, by R 3,08 in all .* finished 1 .* hidden 1 .*cannot be removed/
  );
  expect(await pendingAfterSweep()).toBe(14092);
  await desk.sendForm(page, 'set-minimum-wage');
  expect(await pendingAfterSweep()).toBe(14092 + 308);

  // A correction costs only what is not yet paid.
  expect((await check('32', '1/1/2027')).text).toContain('now 1, by R 4,00 in all');
  expect((await check('30,50', '1/1/2027')).text).toContain('now 0, by R 0,00 in all');
});
