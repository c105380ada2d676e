import { test as base, expect, type Page } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { startStandIn } from './start-stand-in';
import { worldAt, type TestHelper, type World } from './world';

export { expect };
export { expectAccessible, expectNothingClipped, useLargeText } from './access';
export { home, january, kmFromHome, newPhone, startOfTest } from './world';

const projectRoot = fileURLToPath(new URL('../..', import.meta.url));

/** Puts her tokens on the phone once, so that a later sign-out holds across reloads. */
export async function signInAs(page: Page, { credentials }: Pick<TestHelper, 'credentials'>) {
  await page.addInitScript((value) => {
    if (!location.protocol.startsWith('http') || localStorage.getItem('seeded')) return;
    localStorage.setItem('seeded', 'yes');
    localStorage.setItem('credentials', value);
  }, JSON.stringify(credentials));
}

type Fixtures = {
  /** `test.use({ ownServer: true })` is for what a clock set back cannot undo, such as a payout run. */
  ownServer: boolean;
  world: World;
  /** The usual helper, signed in on `page`. */
  helper: TestHelper;
};

export const test = base.extend<Fixtures, { sharedOrigin: string }>({
  ownServer: [false, { option: true }],

  sharedOrigin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
    async ({}, provide) => {
      const { origin, stop } = await startStandIn(projectRoot);
      await provide(origin);
      stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  world: async ({ ownServer, sharedOrigin }, provide) => {
    const own = ownServer ? await startStandIn(projectRoot) : undefined;
    const world = worldAt(own?.origin ?? sharedOrigin);
    await world.begin();
    await provide(world);
    await world.end();
    own?.stop();
  },

  baseURL: ({ world }, provide) => provide(world.origin),

  page: async ({ page }, provide) => {
    const crashes: string[] = [];
    page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
    await provide(page);
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },

  helper: async ({ page, world }, provide) => {
    const helper = await world.addHelper();
    await signInAs(page, helper);
    await provide(helper);
  },
});
