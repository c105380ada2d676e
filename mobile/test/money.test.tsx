import * as Notifications from 'expo-notifications';
import { january, openApp, screen, setOnline, tap, waitFor, world } from './support/app';

jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: async () => ({ granted: false }),
}));

async function book(helper) {
  const offer = await world.postOffer();
  return helper.call('POST', `/offers/${offer.id}/accept`);
}

test('with location denied she is sent to the household, whose word starts the job', async () => {
  const helper = await world.addHelper();
  const job = await book(helper);
  await world.setClock(january(11, '08:00'));
  await openApp(`/job/${job.id}`, helper);
  await tap('Check in');
  expect(await screen.findByText(/Ask Naledi to confirm/)).toBeOnTheScreen();

  await world.household('POST', `/jobs/${job.id}/confirm-check-in`);
  await screen.findByRole('button', { name: 'Check out' });
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Check out' })).toBeDisabled();
  expect(screen.getByText(/cannot check out without signal/)).toBeOnTheScreen();
});

test('she is warned before a third cancellation, which is refused offline', async () => {
  const helper = await world.addHelper();
  for (let n = 0; n < 2; n += 1)
    await helper.call('POST', `/jobs/${(await book(helper)).id}/cancel`);
  const job = await book(helper);
  await openApp(`/job/${job.id}`, helper);
  await tap('Cancel this job');
  expect(await screen.findByText(/You have cancelled 2 jobs/)).toBeOnTheScreen();
  await setOnline(false);
  await tap('Yes, cancel');
  expect(await screen.findByText(/Nothing was sent/)).toBeOnTheScreen();

  await setOnline(true);
  await tap('Yes, cancel');
  await screen.findByText('The job is cancelled.');
  expect(screen.queryByText(job.address)).toBeNull();
});

test('a live job blocks deletion until it is gone, and deleting signs her out', async () => {
  const helper = await world.addHelper();
  const job = await book(helper);
  await openApp('/account', helper);
  await tap(/Delete account/);
  await screen.findByText('Finish or cancel your jobs first.');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

  await world.household('POST', `/jobs/${job.id}/cancel`);
  await tap('Delete my account');
  await tap('Yes, delete');
  await screen.findByText('Your account is deleted.');
  await expect(helper.call('GET', '/me')).rejects.toThrow('401');
});

test('a cancellation made while the app was closed is a notification and a banner until opened', async () => {
  const helper = await world.addHelper();
  await world.household('POST', `/jobs/${(await book(helper)).id}/cancel`);
  Notifications.scheduleNotificationAsync.mockClear();
  await openApp('/', helper);
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].content).toMatchObject({
    body: 'Your job on Mon 11 Jan, 08:00 is off. Do not go.',
  });

  await tap(/Your job on Mon 11 Jan/);
  await screen.findByText('Cancelled by the household');
  // A count, since Jest takes seconds to describe an element each time the check is not yet met.
  await waitFor(() => expect(screen.queryAllByTestId('alert', { hidden: true }).length).toBe(0));
  expect(await helper.call('GET', '/alerts')).toEqual({ alerts: [] });
});
