import { hourMs, minuteMs, toMs } from '@dwj/core/rules/local-time';
import {
  expect,
  expectAccessible,
  january,
  kmFromHome,
  signInAs,
  startOfTest,
  test,
} from './support/fixtures';
import { offersPage, recordNotifications } from './support/offers-page';

const on = (day: number) => ({ startAt: january(day, '08:00'), endAt: january(day, '12:00') });

test('acceptance check 5: an offer under the minimum wage never appears', async ({
  page,
  world,
  helper,
}) => {
  await expect(world.postOffer({ hourlyRateCents: 2923 })).rejects.toThrow(/: 4\d\d /);
  await world.postOffer({ suburb: 'Lawful', hourlyRateCents: 3200 });
  await world.postOffer({ suburb: 'Overtaken', hourlyRateCents: 3023, ...on(12) });
  await world.postOffer({ suburb: 'Overtaken and far', hourlyRateCents: 3023, ...kmFromHome(8) });
  const screen = offersPage(page);
  await screen.openLive();
  await screen.expectSuburbs(['Lawful', 'Overtaken']);
  await expect(screen.button(/1 more within/)).toBeVisible();
  await world.setWage(3200);
  await screen.expectSuburbs(['Lawful']);
  await expect(screen.button(/1 more within/)).toBeHidden();

  // A faulty server sends one a cent under the floor, in the list and on the socket.
  const [lawful] = (await helper.call('GET', '/offers')).offers;
  const like = (suburb: string, changes = {}) => ({
    ...lawful,
    id: crypto.randomUUID(),
    suburb,
    ...changes,
  });
  const unlawful = like('Unlawful', { hourlyRateCents: 3199, totalCents: 4 * 3199 + 2000 });
  const shortPaid = like('Short', { totalCents: lawful.totalCents - 1 });
  const offers = [lawful, unlawful, shortPaid];
  await page.route('**/api/offers', (route) =>
    route.fulfill({ json: { offers, nextCursor: null } })
  );
  let send = (_frame: string) => {};
  await page.routeWebSocket('**/api/live', (socket) => void (send = (frame) => socket.send(frame)));
  const raised = await recordNotifications(page);
  await screen.openLive();
  for (const offer of [unlawful, like('Pushed', on(12))])
    send(JSON.stringify({ type: 'offer.new', offer }));
  await screen.expectSuburbs(['Lawful', 'Pushed']);
  expect(await raised()).toEqual([expect.stringContaining('Pushed')]);
});

test.describe('on a phone that is three hours fast and set to Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a card shows the terms in South African time and leaves as it expires', async ({
    page,
    world,
    helper: _,
  }) => {
    await world.postOffer({
      startAt: january(11, '05:00'),
      endAt: january(11, '09:20'),
      expiresAt: january(8, '10:10'),
    });
    await page.clock.install({ time: toMs(startOfTest) + 3 * hourMs });
    await page.routeWebSocket('**/api/live', () => {});
    const screen = offersPage(page);
    await screen.openLive();
    const card = screen.card('Rosebank');
    for (const fact of [
      'R 171,67',
      'Mon 11 Jan, 05:00–09:20',
      'about 3 km · 4 h 20 min at R 35,00/h',
      '10 min left',
      'includes R 20,00',
    ]) {
      await expect(card).toContainText(fact);
    }
    await expectAccessible(page);

    await page.context().setOffline(true);
    await page.clock.fastForward(9 * minuteMs + 10_000);
    await expect(card).toContainText(/\d+ s left/);
    await page.clock.fastForward(minuteMs);
    await expect(card).toBeHidden();
  });
});

test('offers come and go without a refresh, and only hers raise a notification', async ({
  page,
  world,
  helper: _,
}) => {
  const raised = await recordNotifications(page, 'default');
  const screen = offersPage(page);
  await screen.openLive();
  await screen.button('Turn on notifications').click();
  await expect(screen.button('Turn on notifications')).toBeHidden();

  await world.postOffer({ suburb: 'Too far', ...kmFromHome(6) });
  const later = await world.postOffer({ suburb: 'Melrose', ...on(12) });
  const sooner = await world.postOffer();
  await screen.expectSuburbs(['Rosebank', 'Melrose']);
  await expect(screen.card('Rosebank')).toContainText('New');
  expect((await raised()).sort()).toEqual([
    '1 new offer: R 160,00 · Melrose · Tue 12 Jan, 08:00–12:00',
    '1 new offer: R 160,00 · Rosebank · Mon 11 Jan, 08:00–12:00',
  ]);

  await screen.card('Rosebank').click();
  await screen.button(/taxi/).click();
  await page.getByLabel('Fare there and back').fill('36');
  await screen.button('Save').click();
  await screen.button('Go back').click();
  await expect(screen.card('Rosebank')).toContainText('R 124,00 after taxi');
  await expect(screen.card('Rosebank')).not.toContainText('New');

  await screen.card('Melrose').click();
  await expect(screen.button(/^Accept/)).toBeVisible();
  await (await world.addHelper()).call('POST', `/offers/${later.id}/accept`);
  await screen.button('Back to offers').click();
  await screen.expectSuburbs(['Rosebank']);
  await world.withdraw(sooner.id);
  await expect(screen.text('No offers right now')).toBeVisible();
});

test('no card moves under her finger', async ({ page, context, world, helper: _ }) => {
  const raised = await recordNotifications(page);
  const first = await world.postOffer({ suburb: 'First', ...on(12) });
  await world.postOffer({ suburb: 'Held', ...on(13) });
  await page.clock.install({ time: startOfTest });
  const screen = offersPage(page);
  await screen.openLive();
  const held = screen.card('Held');
  const place = await held.boundingBox();
  const touch = await context.newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 100, y: (place?.y ?? 0) + 30 }],
  });

  await world.withdraw(first.id);
  await world.postOffer({ suburb: 'Earlier' });
  await expect(screen.text('Offer no longer available')).toBeVisible();
  await expect.poll(raised).toHaveLength(1);
  await context.setOffline(true);
  await expect(page.getByLabel('Not connected')).toBeVisible();
  await page.clock.runFor(5000);
  expect(await held.boundingBox()).toEqual(place);

  await touch.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  await screen.expectSuburbs(['Earlier', 'Held']);
  await expect(screen.text('Offer no longer available')).toBeHidden();
});

test('a long list loads page by page, and keeps her place when an offer arrives above', async ({
  page,
  world,
  helper: _,
}) => {
  const at = (n: number) => ({
    startAt: new Date(toMs(january(12, '06:00')) + n * minuteMs).toISOString(),
    endAt: january(12, '12:00'),
  });
  await Promise.all(
    Array.from({ length: 55 }, (_, n) => world.postOffer({ suburb: `Place ${n}`, ...at(n) }))
  );
  let laterPagesFail = true;
  await page.route('**/api/offers?*', (route) =>
    laterPagesFail
      ? route.fulfill({ status: 429, json: { code: 'too_many_requests', message: '' } })
      : route.continue()
  );
  const screen = offersPage(page);
  const scrollTo = (target) =>
    expect(async () => {
      await screen.list.evaluate((list) => list.scrollBy(0, 1500));
      await expect(target).toBeInViewport({ timeout: 150 });
    }).toPass({ intervals: [0] });
  await screen.openLive();

  await scrollTo(screen.button('Show more offers'));
  laterPagesFail = false;
  await screen.button('Show more offers').click();
  const last = screen.card('Place 54');
  await scrollTo(last);
  await expect(screen.card('Place 20')).toHaveCount(0);

  const place = await last.boundingBox();
  await world.postOffer({ suburb: 'Earlier' });
  await expect(screen.button('1 new offer')).toBeVisible();
  expect(await last.boundingBox()).toEqual(place);
  await screen.button('1 new offer').click();
  await expect(screen.card('Earlier')).toBeInViewport();
});

test('with the socket blocked, polling finds new offers, and an unchanged list is a 304', async ({
  page,
  world,
  helper: _,
}) => {
  const raised = await recordNotifications(page);
  await page.addInitScript(() => {
    window.WebSocket = class extends WebSocket {
      constructor(url: string) {
        super(url, ['bearer', 'turned-away']);
      }
    };
  });
  await page.clock.install({ time: startOfTest });
  const screen = offersPage(page);
  await page.goto('/');
  await expect(screen.text('No offers right now')).toBeVisible();

  const poll = page.waitForResponse('**/api/offers');
  await page.clock.fastForward(3 * minuteMs);
  expect((await poll).status()).toBe(304);
  await world.postOffer();
  await page.clock.fastForward(3 * minuteMs);
  await screen.expectSuburbs(['Rosebank']);
  await expect.poll(raised).toEqual([expect.stringContaining('Rosebank')]);
});

test('the list loads, fails, stays readable offline and catches up afterwards', async ({
  page,
  context,
  world,
  helper: _,
}) => {
  await recordNotifications(page, 'denied');
  const taken = await world.postOffer();
  const screen = offersPage(page);
  let tries = 0;
  let release = () => {};
  const looked = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/api/offers', (route) =>
    looked.then(() => route.abort()).then(() => (tries += 1))
  );
  await page.goto('/');
  await expect(screen.text('Notifications are off')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeVisible();
  release();
  // Three tries at first, and three more once the socket has opened.
  await expect.poll(() => tries).toBe(6);
  await page.unroute('**/api/offers');
  await screen.button('Try again').click();
  const amount = screen.card('Rosebank').getByText('R 160,00');
  await expect(amount).toHaveCSS('color', 'rgb(40, 124, 73)');

  await context.setOffline(true);
  await expect(screen.text('This was saved on Fri 8 Jan, 10:00.')).toBeVisible();
  await expect(amount).toHaveCSS('color', 'rgb(101, 105, 119)');
  await expectAccessible(page);
  await world.withdraw(taken.id);
  await world.postOffer({ suburb: 'Melrose' });
  await context.setOffline(false);
  await screen.expectSuburbs(['Melrose']);
});

test('a pause says why, until when and how to contest it, and offers return when it ends', async ({
  page,
  world,
  helper,
}) => {
  await world.postOffer({ suburb: 'Waiting', ...on(20) });
  await page.clock.install({ time: startOfTest });
  const screen = offersPage(page);
  await screen.openLive();
  for (const day of [11, 12, 13]) {
    const job = await helper.call('POST', `/offers/${(await world.postOffer(on(day))).id}/accept`);
    await helper.call('POST', `/jobs/${job.id}/cancel`);
  }
  await expect(screen.text('Offers are paused until Fri 15 Jan, 10:00')).toBeVisible();
  await expect(screen.text('You cancelled 3 jobs in 30 days.')).toBeVisible();
  await expect(screen.text('Offers come back when the pause ends.')).toBeVisible();
  await screen.button('Ask support').click();
  await expect(page).toHaveURL('/support');
  await page.goBack();

  await world.setClock(january(15, '10:00'));
  await page.clock.fastForward(7 * 24 * hourMs);
  await screen.expectSuburbs(['Waiting']);
  await expect(screen.text('Offers are paused')).toBeHidden();
});

test('until her ID is approved, a banner leads to the ID check and nothing is hinted', async ({
  page,
  world,
}) => {
  await signInAs(page, await world.addHelper({ verification: 'None' }));
  await world.postOffer();
  const screen = offersPage(page);
  await page.goto('/');
  await expect(screen.text('Offers start once your ID is approved.')).toBeVisible();
  await expect(screen.cards).toHaveCount(0);
  await screen.button('Start the ID check').click();
  await expect(page).toHaveURL('/join/id-check');
});

test('a slow answer does not undo news that overtook it', async ({ page, world, helper: _ }) => {
  const taken = await world.postOffer();
  const screen = offersPage(page);
  const held: (() => Promise<void>)[] = [];
  await screen.openLive();
  await page.route('**/api/offers', async (route) => {
    const response = await route.fetch({
      headers: { authorization: route.request().headers().authorization },
    });
    held.push(() => route.fulfill({ response }));
  });
  await world.setWage(3100);
  await expect.poll(() => held.length).toBe(1);

  await world.withdraw(taken.id);
  await world.postOffer({ suburb: 'Melrose' });
  await screen.expectSuburbs(['Melrose']);
  await Promise.all([page.waitForEvent('requestfinished'), held[0]?.()]);
  await world.postOffer({ suburb: 'Linden', ...on(12) });
  await screen.expectSuburbs(['Melrose', 'Linden']);
});

test("a household's cancellation reaches her as a banner and a notification with no address", async ({
  page,
  world,
  helper,
}) => {
  const raised = await recordNotifications(page);
  const job = await helper.call('POST', `/offers/${(await world.postOffer()).id}/accept`);
  await offersPage(page).openLive();
  await world.household('POST', `/jobs/${job.id}/cancel`, {});
  await expect(page.getByTestId('alert')).toContainText(/cancelled/);
  await expect.poll(raised).toEqual([expect.stringContaining('cancelled')]);
  expect((await raised()).join()).not.toContain('Jacaranda');
});
