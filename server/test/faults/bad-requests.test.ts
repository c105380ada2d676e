import fc from 'fast-check';
import { expect, test } from 'vitest';
import { actions } from '../../src/desk/parts';
import { seed, shortOrLong } from './support/length';
import { fieldsOf, goodBody, isForm, paramsOf, send } from './support/requests';
import { jpeg, setScene, startListingRoutes } from './support/scene';

const requestsPerRoute = shortOrLong(20, 400);

// prettier-ignore
const awkwardText = fc.oneof(
  fc.constantFrom(
    '', ' ', '\0', 'a\0b', '\ud800', '%', '\\', "'; drop table jobs; --", '<b>', '__proto__', 'null',
    '-1', '0', '1', '2147483648', '1e999', '9'.repeat(30), 'x'.repeat(3000), '\r\nx: y', '😀',
    '0000-00-00T00:00:00Z', '9999-12-31T23:59:59Z', '2027-02-30', '24:00', '01/03/2027', '36,50',
    '9999999999999_00000000-0000-0000-0000-000000000000', '/api/photos/x'
  ),
  fc.string({ unit: 'binary' })
);
const awkwardValue = fc.oneof(
  awkwardText,
  fc.constantFrom(null, undefined, true, [], {}, [null], [[]], [{}], -1, 0, 0.5, 2 ** 31, 1e308),
  fc.array(awkwardText, { maxLength: 3 }),
  fc.double({ noNaN: true }),
  fc.jsonValue({ maxDepth: 2 })
);
const awkwardFile = fc.nat(jpeg.length).map((length) => jpeg.subarray(0, length));
const inUrl = (text) => encodeURIComponent(text.toWellFormed());

const rawBodies = [
  '{',
  '[]',
  'null',
  '"',
  '{"__proto__":{}}',
  '['.repeat(20_000),
  'x'.repeat(40_000),
];
const rawForm = '--x\r\ncontent-disposition: form-data; name="photo"; filename="a"\r\n\r\ncut';
const contentTypes = [
  'application/json',
  'application/x-www-form-urlencoded',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
  'text/plain',
  ';',
];

/** A good request to the route, with one part of it spoilt. */
function badRequests(route, ids) {
  const anId = fc.constantFrom(...ids);
  const tupleOf = (value) => fc.tuple(...paramsOf(route).map(() => value));
  const badField = (field) =>
    fc
      .oneof(anId, isForm(route) ? fc.oneof(awkwardText, awkwardFile) : awkwardValue)
      .map((value) => ({ body: { ...goodBody(route), [field]: value } }));
  const queryNames = [...fieldsOf(route.schema?.querystring), 'q', 'cursor', 'before'];
  const spoilt = fc.oneof(
    fc.record({ params: tupleOf(fc.oneof(awkwardText.map(inUrl), fc.constant('%zz'))) }),
    fc
      .array(fc.tuple(fc.constantFrom(...queryNames), awkwardText), { minLength: 1, maxLength: 2 })
      .map((pairs) => ({ query: `?${new URLSearchParams(pairs)}` })),
    fc.record({
      raw: fc.constantFrom(...rawBodies, rawForm),
      headers: fc.record({ 'content-type': fc.constantFrom(...contentTypes) }),
    }),
    ...fieldsOf(route.schema?.body).map(badField)
  );
  return fc.tuple(tupleOf(anId), spoilt).map(([params, part]) => ({ params, ...part }));
}

test('generated bad requests to every route and desk action give no 500', async () => {
  // This route is wrong on purpose, and must be the only one reported.
  const server = await startListingRoutes('PostgreSQL', (app) =>
    app.get('/api/careless/:id', { logLevel: 'silent' }, ({ params }) => `${BigInt(params.id)}`)
  );
  const { owners, desk, ids: namedIds } = await setScene(server);
  const ids = Object.values(namedIds);
  const faults = new Map();
  const sample = (arbitrary) => fc.sample(arbitrary, { seed, numRuns: requestsPerRoute });

  async function tryOut(name, route, request) {
    const cookie = [...desk.cookies].map((pair) => pair.join('=')).join('; ');
    const headers = { cookie, ...request.headers };
    const token = owners[route.audience];
    const { status, location } = await send(server.origin, route, { ...request, token, headers });
    if (status >= 500) faults.set(name, request);
    // A caller who had been signed out would reach nothing.
    if (token) expect(status, name).not.toBe(401);
    if (route.url !== '/desk/sign-out') expect(location, name).not.toBe('/desk/sign-in');
  }

  const { forms } = await desk.open('/agents');
  const anyPage = server.routes.find(({ name }) => name === 'POST /desk/agents');
  for (const action of actions) {
    const typed = (field) =>
      /id$/i.test(field)
        ? fc.constantFrom(...ids)
        : fc.oneof(awkwardText, fc.constantFrom('Words', '1'));
    const fields = Object.fromEntries(fieldsOf(action.input).map((field) => [field, typed(field)]));
    for (const form of sample(fc.record(fields))) {
      const raw = new URLSearchParams({ ...form, _action: action.name, _csrf: forms[0]._csrf });
      await tryOut(`desk action ${action.name}`, anyPage, { raw });
    }
  }

  // These change the clock and the people that the other routes depend on.
  const isLast = ({ url }) => Number(url.includes('stand-in'));
  for (const route of server.routes.toSorted((a, b) => isLast(a) - isLast(b))) {
    for (const request of sample(badRequests(route, ids))) await tryOut(route.name, route, request);
  }

  const examples = JSON.stringify([...faults], (_key, value) =>
    value instanceof URLSearchParams ? `${value}` : value
  );
  expect([...faults.keys()], `seed ${seed}: ${examples.slice(0, 5000)}`).toEqual([
    'GET /api/careless/:id',
  ]);
});
