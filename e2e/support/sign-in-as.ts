import type { Page } from '@playwright/test';

/** Puts her tokens on the phone once, so that a later sign-out holds across reloads. */
export async function signInAs(page: Page, { credentials }: { credentials: object }) {
  await page.addInitScript(`
    if (location.protocol.startsWith('http') && !localStorage.getItem('seeded')) {
      localStorage.setItem('seeded', 'yes');
      localStorage.setItem('credentials', ${JSON.stringify(JSON.stringify(credentials))});
    }`);
}
