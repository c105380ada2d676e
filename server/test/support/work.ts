import { home, ok, sast } from './server';

export const atTheHouse = { ...home, accuracyM: 10 };

/** She accepts an offer for four hours from this time, which is R 140,92 unless changed. */
export async function book(server, helper, start = '2027-01-11 08:00', changes = {}) {
  const offer = await server.postOffer({ startAt: sast(start), ...changes });
  const job = await ok(helper.post(`/offers/${offer.id}/accept`));
  return {
    ...job,
    act: (action, body?) => helper.post(`/jobs/${job.id}/${action}`, body),
    household: (action, body?) =>
      server.household.post(`/household/jobs/${job.id}/${action}`, body),
    read: () => ok(helper.get(`/jobs/${job.id}`)),
  };
}

/** These jobs are all worked on Monday 11 January, from 08:00 to 12:00. */
export async function workMonday(server, ...jobs) {
  await server.setClock('2027-01-11 08:00');
  for (const job of jobs) await ok(job.act('check-in', atTheHouse));
  await server.setClock('2027-01-11 12:00');
  for (const job of jobs) await ok(job.act('check-out'));
}

export const walletOf = (helper) => ok(helper.get('/wallet'));

export const payoutsOf = async (helper) =>
  (await walletOf(helper)).transactions.filter(({ type }) => type === 'Payout');

export const alertsOf = async (helper) => (await ok(helper.get('/alerts'))).alerts;

/** For a file whose tests share a server and set its clock back: no Friday is paid yet. */
export async function startOver(server) {
  await server.setClock('2027-01-08 10:00');
  await server.db.execute(`delete from payout_runs where run_at > '2027-01-09'`);
}
