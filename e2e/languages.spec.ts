import { expect, expectAccessible, expectNothingClipped, january, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 640 } });

const offersTab = { en: 'Offers', zu: 'Amathuba', xh: 'Amathuba', af: 'Aanbiedinge' };
const monday = { en: 'Mon', zu: 'Mso', xh: 'Mvu', af: 'Ma' };

for (const language of ['en', 'zu', 'xh', 'af']) {
  test.describe(`on a phone set to ${language}`, () => {
    test.use({ locale: `${language}-ZA` });

    test('the offer list and an offer fit at 320 px', async ({
      page,
      world,
      helper: _signedIn,
    }) => {
      const suburb = 'Weltevreden Park Extension 12';
      await world.postOffer({
        suburb,
        householdFirstName: 'Nomthandazo-Elizabeth',
        endAt: january(11, '18:50'),
        hourlyRateCents: 10_550,
      });
      await page.goto('/');
      await expect(page.getByRole('tab', { name: offersTab[language] })).toBeVisible();
      await expect(page.getByText(`${monday[language]} 11 Jan`)).toBeVisible();
      await expectNothingClipped(page);

      await page.getByText(suburb).click();
      await expect(page.getByTestId('pay')).toContainText(/R\s1\s162,92/);
      await expectNothingClipped(page);
      await expectAccessible(page);
    });
  });
}
