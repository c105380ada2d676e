import { openApp, screen, tap, type, world } from './support/app';

test('a returning helper signs in with her number and code, and reaches her offers', async () => {
  const { phone } = await world.addHelper();
  await openApp();

  await type('Cellphone number', '011 123 4567');
  await tap('Send code');
  expect(await screen.findByText(/Enter a South African cellphone number/)).toBeOnTheScreen();

  await type('Cellphone number', phone.replace('+27', '0'));
  await tap('Send code');
  expect(await screen.findByRole('button', { name: /Send a new code in/ })).toBeDisabled();
  await type('6-digit code', await world.lastCode(phone));
  await tap('Sign in');

  expect(await screen.findByRole('tab', { name: 'Offers' })).toBeSelected();
});
