import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { agents } from '../src/modules/agents/tables';
import { helpers } from '../src/modules/helpers/tables';
import { newestCode, signInByCode } from './support/codes';
import { staffAt } from './support/desk';
import { bankDetails, idForm, profile } from './support/joining';
import { allWeek, newPhone, ok, outcome, serverForTests } from './support/server';

const server = serverForTests('PostgreSQL');
beforeEach(() => server.setClock('2027-01-08 10:00'));

async function newAgent() {
  const phone = newPhone();
  await staffAt(server.origin).submit('/agents', 'add-agent', { name: 'Sipho Field', phone });
  const [{ id }] = await server.db.select().from(agents).where(eq(agents.phone, phone));
  return { id, ...(await signInByCode(server, phone)) };
}

const askCode = (agent, phone) => agent.post('/agent/registrations/code', { phone });
const listOf = async (agent) => (await ok(agent.get('/agent/registrations'))).registrations;

async function start(agent, phone = newPhone()) {
  await ok(askCode(agent, phone));
  const code = await newestCode(server, phone);
  const started = await ok(agent.post('/agent/registrations', { phone, code }));
  return { phone, started, id: started.helper.id, at: `/agent/registrations/${started.helper.id}` };
}

async function fillIn(agent, { at, phone }) {
  await ok(agent.put(`${at}/profile`, profile));
  await ok(agent.post(`${at}/verification`, idForm()));
  await ok(agent.put(`${at}/availability`, { availability: allWeek, radiusKm: 7 }));
  await ok(agent.post(`${at}/bank/code`));
  return ok(agent.put(`${at}/bank`, { ...bankDetails, code: await newestCode(server, phone) }));
}

/** The different answers that reading and every step give. */
async function tryEveryStep(agent, { at }) {
  const calls = [
    agent.get(at),
    agent.put(`${at}/profile`, { ...profile, firstName: 'Changed' }),
    agent.post(`${at}/verification`, idForm()),
    agent.put(`${at}/availability`, { availability: [] }),
    agent.post(`${at}/bank/code`),
    agent.put(`${at}/bank`, { ...bankDetails, code: '000000' }),
  ];
  return [...new Set(await Promise.all(calls.map(outcome)))];
}

test('an agent registers a helper, who signs in and finds the account ready', async () => {
  const agent = await newAgent();
  expect(agent.role).toBe('agent');
  const her = await start(agent);
  const filled = await fillIn(agent, her);
  expect(JSON.stringify([her.started, filled])).not.toMatch(/token|98761234|homeLat/i);
  await ok(agent.post(`${her.at}/finish`));
  await ok(agent.post(`${her.at}/finish`));
  expect(await tryEveryStep(agent, her)).toEqual(['409 registration_closed']);
  expect(await server.smsTo(agent.phone), 'only the agent’s own sign-in code').toHaveLength(1);

  const helper = await signInByCode(server, her.phone);
  expect(await ok(helper.get('/me'))).toMatchObject({
    firstName: 'Zoë',
    hasProfile: true,
    verification: 'Pending',
    radiusKm: 7,
    availability: allWeek,
  });
  expect((await ok(helper.get('/me/bank'))).account.accountNumberMasked).toBe('•••• 1234');
  const [row] = await server.db.select().from(helpers).where(eq(helpers.id, her.id));
  expect(row.registeredByAgentId).toBe(agent.id);
  expect(await outcome(helper.get('/agent/registrations'))).toBe('403 not_allowed');
  expect(await outcome(agent.get('/me'))).toBe('403 not_allowed');
});

test('no account exists until she gives her code, and that code cannot sign in', async () => {
  const [agent, phone] = [await newAgent(), newPhone()];
  await ok(askCode(agent, phone));
  const code = await server.lastCode(phone);
  const wrong = { phone, code: code === '000000' ? '000001' : '000000' };
  expect(await outcome(agent.post('/agent/registrations', wrong))).toBe('400 wrong_code');
  expect(await outcome(server.open.post('/auth/verify', { phone, code }))).toBe('400 wrong_code');
  expect(await server.db.$count(helpers, eq(helpers.phone, phone))).toBe(0);

  await signInByCode(server, phone);
  const late = agent.post('/agent/registrations', { phone, code });
  expect(await outcome(late), 'she signed up meanwhile').toBe('409 number_taken');
});

test('an agent cannot touch an existing account or another agent’s registration', async () => {
  const [agent, other, existing] = [await newAgent(), await newAgent(), await server.addHelper()];
  const theirs = await start(other);
  for (const { phone } of [existing, theirs, other]) {
    expect(await outcome(askCode(agent, phone))).toBe('409 number_taken');
  }
  for (const { id } of [existing, theirs]) {
    const at = `/agent/registrations/${id}`;
    expect(await tryEveryStep(agent, { at })).toEqual(['404 not_found']);
    expect(await outcome(agent.post(`${at}/finish`))).toBe('404 not_found');
  }
  expect([await server.smsTo(existing.phone), await listOf(agent)]).toEqual([[], []]);
});

test('her own sign-in ends the agent’s access for good', async () => {
  const agent = await newAgent();
  const her = await start(agent);
  await ok(agent.put(`${her.at}/profile`, profile));
  const helper = await signInByCode(server, her.phone);
  await ok(server.open.post('/auth/sign-out', { refreshToken: helper.refreshToken }));

  expect(await tryEveryStep(agent, her)).toEqual(['409 registration_closed']);
  expect(await outcome(askCode(agent, her.phone))).toBe('409 number_taken');
  expect(await listOf(agent)).toEqual([]);
});

test('an unfinished registration resumes for a day, and after that with a new code', async () => {
  let agent = await newAgent();
  const her = await start(agent);
  expect(await outcome(agent.post(`${her.at}/finish`))).toBe('409 profile_needed');
  await ok(agent.put(`${her.at}/profile`, profile));
  expect(await outcome(agent.post(`${her.at}/finish`))).toBe('409 id_needed');

  await server.setClock('2027-01-09 09:59');
  agent = await signInByCode(server, agent.phone);
  expect(await listOf(agent)).toMatchObject([{ id: her.id, phone: her.phone, firstName: 'Zoë' }]);
  await server.setClock('2027-01-09 10:00');
  expect(await tryEveryStep(agent, her)).toEqual(['409 registration_closed']);
  expect((await start(agent, her.phone)).started.helper).toMatchObject({
    id: her.id,
    firstName: 'Zoë',
  });
});

test('15 in a row hit no limit and carry nothing over', async () => {
  const agent = await newAgent();
  for (let count = 0; count < 15; count++) {
    const her = await start(agent);
    expect(her.started).toMatchObject({
      helper: { firstName: '', hasProfile: false, availability: [] },
      idCheck: { status: 'None' },
      bank: null,
    });
    await fillIn(agent, her);
    await ok(agent.post(`${her.at}/finish`));
  }
  expect(await listOf(agent)).toEqual([]);
});

test('an agent can try 150 numbers a day', async () => {
  const [agent, { phone }] = [await newAgent(), await server.addHelper()];
  const tries = await Promise.all(
    Array.from({ length: 151 }, () => outcome(askCode(agent, phone)))
  );
  expect(tries.sort()).toEqual([...Array(150).fill('409 number_taken'), '429 too_many_requests']);
});

test('a revoked agent is signed out at once, and a helper’s number cannot become an agent', async () => {
  const [agent, desk] = [await newAgent(), staffAt(server.origin)];
  const her = await start(agent);
  const counts = (await desk.open('/agents')).html
    .split('<tr>')
    .filter((row) => row.includes(agent.id));
  expect(counts, 'helpers registered').toEqual([expect.stringContaining('<td>1</td>')]);
  await desk.submit('/agents', 'revoke-agent', { id: agent.id });
  expect(await tryEveryStep(agent, her)).toEqual(['401 signed_out']);

  const add = (phone) => desk.submit('/agents', 'add-agent', { name: 'Sipho', phone });
  expect((await add(her.phone)).error).toMatch(/has a helper account/);
  await add(agent.phone.replace('+27', '0'));
  const back = await signInByCode(server, agent.phone);
  expect(await tryEveryStep(back, her)).toEqual(['409 registration_closed']);
});
