import { expect, type Page } from '@playwright/test';
import { photoOfCard, photoOfFaces, shoot } from './photos';
import type { World } from './world';

/** The forms that a helper fills in to join, and that an agent fills in for her. */
export function joiningPage(page: Page, world: World) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  const text = (words: string | RegExp) => page.getByText(words).filter({ visible: true });
  const camera = (title: string) => button(new RegExp(`^Take (photo|again): ${title}$`));

  async function enterCode(phone: string, confirm: string) {
    await field('6-digit code').waitFor();
    await field('6-digit code').fill(await world.lastCode(phone));
    await button(confirm).click();
  }

  async function chooseId(type: 'Green ID book' | 'Smart ID card') {
    await page.getByRole('checkbox', { name: /agree/ }).click();
    await page.getByRole('radio', { name: type }).click();
  }

  async function take(title: string, photo: Buffer) {
    await shoot(camera(title), photo);
    await expect(page.getByRole('img', { name: title })).toBeVisible();
  }

  return {
    ...{ button, field, text, camera, enterCode, chooseId, take },

    async signIn(phone: string) {
      await field('Cellphone number').fill(phone);
      await button('Send code').click();
      await enterCode(phone, 'Sign in');
    },

    async fillProfile(firstName: string, surname: string) {
      await field('First name').fill(firstName);
      await field('Surname').fill(surname);
      await page.getByRole('checkbox', { name: 'Cleaning' }).click();
    },

    async chooseSuburb(typed: string, listed: string) {
      await button('Search for a suburb').click();
      await field('Suburb, township or town').fill(typed);
      await button(listed).click();
    },

    async photographBook() {
      await chooseId('Green ID book');
      await take('ID book', await photoOfCard());
      await take('Selfie', await photoOfFaces(1));
      await expect(text('We found one face.')).toBeVisible();
    },

    async fillBank(bank: string, accountNumber: string) {
      await page.getByRole('button', { name: /Choose a bank|Capitec/ }).click();
      await page.getByRole('radio', { name: bank }).click();
      await field('Account number').fill(accountNumber);
    },

    /** How many photos the browser holds. */
    storedPhotos: () =>
      page.evaluate(() => JSON.stringify(localStorage).split('data:image/jpeg').length - 1),
  };
}
