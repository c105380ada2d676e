import { idForm, picture, profile } from '../server/test/support/joining';
import { openDesk } from './support/desk';
import { expect, expectAccessible, test } from './support/fixtures';

test('staff review an ID beside the selfie, on pages that pass axe and their own CSP', async ({
  browser,
  world,
}) => {
  const helper = await world.addHelper({ verification: 'None' });
  await helper.call('PUT', '/me/profile', { ...profile, surname: 'Deskwork' });
  await helper.call(
    'POST',
    '/me/verification',
    idForm({ selfie: await picture(600, 800).jpeg().toBuffer() })
  );
  await world.postOffer();

  const desk = await openDesk(browser, world.origin);
  const blocked = [];
  desk.on('console', (line) => /Content.Security.Policy/i.test(line.text()) && blocked.push(line));
  const cookies = await desk.context().cookies();
  expect(cookies.find(({ name }) => name === 'desk_session')).toMatchObject({
    httpOnly: true,
    sameSite: 'Lax',
    path: '/desk',
  });
  await expectAccessible(desk);

  await desk.getByRole('link', { name: 'Zoë Deskwork' }).click();
  const selfie = desk.getByRole('img', { name: 'Selfie' });
  await expect(selfie).toHaveJSProperty('naturalWidth', 600);
  const front = desk.getByRole('img', { name: 'Front of the ID' });
  expect((await front.boundingBox())?.y).toBe((await selfie.boundingBox())?.y);

  await desk.getByLabel('Reason').selectOption('other');
  await desk.getByRole('button', { name: 'Reject' }).click();
  await expect(desk.getByRole('alert')).toContainText('Must tell her what to change');
  await expect(desk.getByLabel('Reason')).toHaveValue('other');
  await expect(desk.getByLabel('Note')).toBeFocused();
  await expectAccessible(desk);

  await desk.getByRole('button', { name: 'Approve' }).click();
  await expect(desk.getByRole('status')).toHaveText('ID approved.');
  expect(await helper.call('GET', '/me')).toMatchObject({ verification: 'Approved' });

  await desk.getByRole('link', { name: 'Helpers', exact: true }).click();
  await desk.getByLabel('Cellphone number or name').fill('deskwork');
  await desk.keyboard.press('Enter');
  await desk.waitForURL(/q=deskwork/);
  await desk.getByRole('link', { name: 'Zoë Deskwork' }).click();
  await expect(desk.getByRole('heading', { name: 'Zoë Deskwork' })).toBeVisible();
  await expectAccessible(desk);

  for (const path of ['/offers', '/offers/new', '/minimum-wage']) {
    await desk.goto(`/desk${path}`);
    await expectAccessible(desk);
  }
  await desk.getByRole('button', { name: 'Sign out' }).click();
  await expect(desk.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expectAccessible(desk);
  expect(blocked).toEqual([]);
  await desk.context().close();
});
