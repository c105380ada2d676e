import sharp from 'sharp';
import { openDesk } from './support/desk';
import { expect, expectAccessible, expectNothingClipped, january, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const shown = (page, words) => page.getByText(words).filter({ visible: true });
const acceptJob = async (world, helper) =>
  helper.call('POST', `/offers/${(await world.postOffer()).id}/accept`);

async function choosePhoto(page, label) {
  const create = { width: 400, height: 300, channels: 3, background: 'teal' } as const;
  const buffer = await sharp({ create }).jpeg().toBuffer();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, label).click(),
  ]);
  await chooser.setFiles({ name: 'gate.jpg', mimeType: 'image/jpeg', buffer });
  await button(page, 'Remove this photo').waitFor();
}

async function say(page, text) {
  await page.getByRole('textbox', { name: 'Message', exact: true }).fill(text);
  await button(page, 'Send').click();
}

test('acceptance check 10: support hours', async ({ page, browser, world, helper }) => {
  await world.setClock(january(10, '10:00'));
  await page.goto('/account');
  await expect(shown(page, 'Support is closed now')).toBeVisible();
  await expect(shown(page, 'Monday to Saturday, 06:00 to 22:00')).toBeVisible();
  await expect(shown(page, 'We answer from Mon 11 Jan, 06:00.')).toBeVisible();
  await expect(button(page, 'Chat with support')).toHaveCount(0);
  await expectAccessible(page);
  await page.getByLabel('Leave a message').fill('When is my payout?');
  await button(page, 'Send message').click();
  await expect(shown(page, 'We have your message')).toBeVisible();

  await world.setClock(january(11, '06:00'));
  await page.reload();
  await expect(shown(page, 'Support is open now')).toBeVisible();
  await expect(page.getByLabel('Leave a message')).toHaveCount(0);
  await button(page, 'Chat with support').click();

  const desk = await openDesk(browser, world.origin);
  await desk.locator(`a[href="/desk/support/${helper.id}"]`).click();
  await expect(desk.getByText('When is my payout?')).toBeVisible();
  await desk.getByLabel('Message').fill('On Friday.');
  await button(desk, 'Send').click();
  await expect(shown(page, 'On Friday.')).toBeVisible();
  await desk.close();
});

test('messages cross a dropped connection with none lost or doubled', async ({
  page,
  world,
  helper,
}) => {
  const job = await acceptJob(world, helper);
  const path = `/jobs/${job.id}/messages`;
  const householdSays = (text) => world.household('POST', path, { text });
  const stored = async () => (await world.household('GET', path)).messages.map(({ text }) => text);

  // A weak signal: frames from the server are lost, and then the socket drops.
  const signal = { hears: true, drop: () => {} };
  await page.routeWebSocket(/\/chat$/, (phone) => {
    phone.connectToServer().onMessage((frame) => signal.hears && phone.send(frame));
    signal.drop = () => phone.close();
  });
  const photoReads = [];
  page.on('request', (request) => request.url().includes('/photos/') && photoReads.push(request));

  await page.goto('/');
  await expect(shown(page, 'No offers right now')).toBeVisible();
  await householdSays('Good morning');
  await shown(page, 'A household wrote to you.').click();
  await say(page, 'Call 082 123 4567');
  await expect(shown(page, 'Call •••')).toBeVisible();

  signal.hears = false;
  await say(page, 'I am at the gate');
  await expect.poll(stored).toHaveLength(3);
  await householdSays('<b>Coming</b>');
  await page.context().setOffline(true);
  await signal.drop();
  await say(page, 'Thank you');
  await expect(shown(page, 'Not sent yet')).toHaveCount(2);
  await householdSays('The code is 4521#');
  signal.hears = true;
  await page.context().setOffline(false);

  const all = [
    'Good morning',
    'Call •••',
    'I am at the gate',
    '<b>Coming</b>',
    'The code is 4521#',
    'Thank you',
  ];
  await expect.poll(stored).toEqual(all);
  await expect(page.getByTestId('message')).toHaveText(
    all.toReversed().map((text) => new RegExp(`^${text}(You|Naledi) · Fri 8 Jan, 10:00$`))
  );

  await page.context().setOffline(true);
  await say(page, 'Kept through a restart');
  await expect(shown(page, 'Not sent yet')).toBeVisible();
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto(`/job/${job.id}/chat`);
  await expect.poll(stored).toEqual([...all, 'Kept through a restart']);

  await choosePhoto(page, 'Add a photo');
  await button(page, 'Send').click();
  await expect.poll(stored).toHaveLength(8);
  await expectAccessible(page);
  expect(photoReads).toEqual([]);
  await button(page, 'Show photo').click();
  await expect(page.getByTestId('message').locator('img')).toHaveJSProperty('naturalWidth', 400);

  await world.household('POST', `/jobs/${job.id}/cancel`);
  await expect(shown(page, 'This chat is closed')).toBeVisible();
  await expect(button(page, 'Send')).toHaveCount(0);
});

test('a report drafted offline is sent later, and she sees its status change', async ({
  page,
  browser,
  world,
  helper,
}) => {
  const text = 'The dog is <b>not</b> tied up.';
  await page.goto('/reports');
  await expect(shown(page, 'No reports')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Report a problem').click();
  await page.getByRole('radio', { name: 'Safety' }).click();
  await expect(button(page, 'Call 10111, the police')).toBeInViewport();
  await expect(button(page, 'No airtime? Call 112')).toBeInViewport();
  await page.getByLabel('What happened?').fill(text);
  await choosePhoto(page, 'Choose a photo');
  await expectAccessible(page);
  await button(page, 'Send report').click();
  await expect(shown(page, 'You are offline. Nothing was sent.')).toBeVisible();

  await page.context().setOffline(false);
  await page.goto('/reports');
  const card = page.getByTestId('report').filter({ visible: true });
  await expect(card).toContainText(['Not sent']);
  expect((await helper.call('GET', '/reports')).reports).toEqual([]);
  await card.click();
  await button(page, 'Send report').click();
  await expect(card).toContainText(['It is waiting for our team']);
  const { reports } = await helper.call('GET', '/reports');
  expect(reports).toMatchObject([{ category: 'safety', text, photoUrls: [expect.any(String)] }]);

  const desk = await openDesk(browser, world.origin);
  await desk.locator(`a[href="/desk/reports/${reports[0].id}"]`).click();
  await button(desk, 'Mark as in review').click();
  await expect(card).toContainText(['In review']);
  await button(desk, 'Mark as resolved').click();
  await expect(card).toContainText(['Resolved']);
  await expect(card).toContainText(text);
  await desk.close();
  await page.setViewportSize({ width: 320, height: 640 });
  await expectAccessible(page);
  await expectNothingClipped(page);
});
