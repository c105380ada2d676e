import { standInStaff } from '@dwj/core/contract/stand-in';
import type { Browser } from '@playwright/test';

/** A member of staff at a computer, signed in and looking at the queues. */
export async function openDesk(browser: Browser, origin: string) {
  const computer = { baseURL: origin, viewport: { width: 1280, height: 800 } };
  const page = await (await browser.newContext(computer)).newPage();
  await page.goto('/desk');
  await page.getByLabel('Name').fill(standInStaff.name);
  await page.getByLabel('Password').fill(standInStaff.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('heading', { name: 'Waiting work' }).waitFor();
  return page;
}
