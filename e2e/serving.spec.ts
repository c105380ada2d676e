import { expect, test } from './support/fixtures';

test('the web build comes compressed, cached by its hashes, and under a content policy', async ({
  page,
}) => {
  const script = page.waitForResponse(/entry-\w+\.js$/);
  const document = await page.goto('/sign-in');
  expect(await document?.allHeaders()).toMatchObject({
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';"),
  });
  expect(await (await script).allHeaders()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'max-age=31536000, immutable',
  });
});
