import { openDesk } from './support/desk';
import { expect, expectAccessible, newPhone, test } from './support/fixtures';
import { joiningPage } from './support/joining-page';
import { photoOfCard } from './support/photos';

test('an agent registers a helper, who then signs in and finds the account ready', async ({
  page,
  browser,
  world,
}) => {
  test.slow();
  const joining = joiningPage(page, world);
  const { button, field, text, enterCode } = joining;
  const [agent, lindiwe, palesa] = [newPhone(), newPhone(), newPhone()];
  async function start(phone: string) {
    await field('Helper’s cellphone number').fill(phone);
    await button('Send code').click();
    await enterCode(phone, 'Start registration');
  }
  async function stayAfter(wayOut: string) {
    await button(wayOut).click();
    await expect(text('Leave without saving?')).toBeVisible();
    await button('Back').click();
  }

  const desk = await openDesk(browser, world.origin);
  await desk.goto('/desk/agents');
  await desk.getByLabel('Name').fill('Sipho Dube');
  await desk.getByLabel('Cellphone number').fill(agent);
  await desk.getByRole('button', { name: 'Add agent' }).click();
  await expect(desk.getByRole('status')).toBeVisible();
  await page.goto('/');
  await joining.signIn(agent);

  await start(lindiwe);
  await joining.fillProfile('Lindiwe', 'Khumalo');
  await joining.chooseSuburb('tembisa', 'Thembisa, Ekurhuleni');
  await expectAccessible(page);
  await stayAfter('Later');
  await expect(field('First name')).toHaveValue('Lindiwe');
  await button('Next').click();
  await joining.chooseId('Smart ID card');
  await joining.take('Front of the card', await photoOfCard());
  await page.reload();
  await expect(page.getByRole('img', { name: 'Front of the card' })).toBeVisible();
  await expectAccessible(page);
  await button('Later').click();
  await expect(text('Lindiwe Khumalo')).toBeVisible();
  await expectAccessible(page);

  await test.step('the next helper starts from nothing', async () => {
    await start(palesa);
    await expect(field('First name')).toHaveValue('');
    await expect(text('Thembisa')).toHaveCount(0);
    await joining.fillProfile('Palesa', 'Mokoena');
    await joining.chooseSuburb('rosebank', 'Rosebank, Johannesburg');
    await button('Next').click();
    await expect(page.getByRole('checkbox', { name: /agrees/ })).not.toBeChecked();
    await joining.chooseId('Smart ID card');
    await expect(button('Take photo: Front of the card')).toBeVisible();
    await expect.poll(joining.storedPhotos).toBe(0);
    await button('Later').click();
  });

  await text('Lindiwe Khumalo').click();
  await joining.photographBook();
  await button('Send photos').click();
  await button('Next').click();
  await button('Skip: no bank account yet').click();
  await text('Without hours, the helper gets no offers.').click();
  await button(/^Use Mon–Fri/).click();
  await expectAccessible(page);
  await stayAfter('Later');
  await stayAfter('Go back');
  await button('Next').click();
  await expect(field('Account holder')).toHaveValue('Lindiwe Khumalo');
  await joining.fillBank('Capitec', '1234567890');
  await expectAccessible(page);
  await button('Send code').click();
  await button('Correct the details').click();
  await stayAfter('Skip: no bank account yet');
  await button('Go back').click();
  await button('Leave').click();
  await button('Next').click();
  await expect(field('Account number')).toHaveValue('');
  await joining.fillBank('Capitec', '1234567890');
  await button('Send code').click();
  await enterCode(lindiwe, 'Save bank details');
  await expect(text('Capitec •••• 7890')).toBeVisible();
  await expectAccessible(page);
  await button('Finish registration').click();

  await expect(text('Palesa Mokoena')).toBeVisible();
  await expect(text('Lindiwe')).toHaveCount(0);
  await button('Sign out').click();

  await joining.signIn(lindiwe);
  await expect(text('Good morning, Lindiwe')).toBeVisible();
  await expect(text('We are checking your ID')).toBeVisible();
  await page.goto('/account/bank');
  await expect(text('•••• 7890')).toBeVisible();

  await desk.goto('/desk');
  await desk.getByRole('link', { name: 'Lindiwe Khumalo', exact: true }).click();
  await desk.getByRole('button', { name: 'Approve' }).waitFor();
  await desk.getByRole('link', { name: 'Lindiwe Khumalo' }).first().click();
  await expect(desk.getByText('Sipho Dube')).toBeVisible();
  await desk.close();
});
