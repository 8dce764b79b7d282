import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startCompany } from '../support/company';
import { furnishedHouse, routeNames, send } from './everyRoute';

const RUNS = { seed: 2570, numRuns: 25 };
const QUERY_NAMES = ['cursor', 'limit', 'q', 'role', 'category', 'open', 'done', 'projectId', 'from', 'to'];
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const ODD_SEGMENTS = [UNKNOWN_ID, 'x', '%00', '%E0%A4', 'constructor', "'", 'ก'.repeat(600)];
const ODD_VALUES = [
  ...['', ' ', '\0', 'abc\0defghijk', 'half a pair \ud800', '%_\\', "'", 'ก'.repeat(2001), '__proto__', UNKNOWN_ID],
  ...['0000-01-01', '2027-02-30', '2570-01-08', '2199-12-31T23:59:59-23:59', '0000-01-01T00:00:00Z', '9'.repeat(30)],
  ...[null, true, -1, 0, 0.5, 2 ** 31, 1e308, [], [null], {}, [{}], { toString: null }],
];

let company, house, ids, requests;

beforeAll(async () => {
  company = await startCompany();
  ({ house, ids, requests } = await furnishedHouse(company));
});
afterAll(() => company.stop());

/** Copies of a value, with one part at any depth replaced by something `odd`. */
function spoiled(value, odd) {
  if (Buffer.isBuffer(value)) return fc.nat(value.length).map((length) => value.subarray(0, length));
  if (!value || typeof value !== 'object') return odd;
  const withPart = (key) => (part) => Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: part });
  return fc.oneof(odd, ...Object.keys(value).map((key) => spoiled(value[key], odd).map(withPart(key))));
}

/** Copies of a good request, with something odd in the path, the query or the body. */
function spoiledRequests(request) {
  const { method, path, body } = request;
  const realId = fc.constantFrom(...Object.values(ids));
  const odd = fc.oneof(
    { arbitrary: fc.constantFrom(...ODD_VALUES), weight: 4 },
    realId,
    fc.array(realId),
    fc.jsonValue({ maxDepth: 2 }),
  );
  const oddText = odd.map((value) => (typeof value === 'string' ? value : JSON.stringify(value)).slice(0, 300));
  const lastParameter = request.name.split('/').findLastIndex((segment) => segment.startsWith(':'));

  const inPath = fc
    .oneof(realId, fc.constantFrom(...ODD_SEGMENTS))
    .map((segment) => ({ path: path.split('/').with(lastParameter, segment).join('/') }));
  const inQuery = fc
    .array(fc.tuple(fc.constantFrom(...QUERY_NAMES), oddText), { minLength: 1, maxLength: 4 })
    .map((pairs) => ({ path: `${path}?${new URLSearchParams(pairs)}` }));
  const inBody = spoiled({ id: undefined, ...body }, body?.file ? oddText : odd).map((each) => ({ body: each }));
  return fc
    .oneof(inPath, { arbitrary: method === 'GET' ? inQuery : inBody, weight: body ? 6 : 2 })
    .map((change) => ({ ...request, ...change }));
}

test.each(routeNames)('%s takes bad input or explains its refusal', async (name) => {
  const good = requests.find((request) => request.name === name);
  const answersProperly = async (request) => {
    const { status, body } = await send(house[good.who.roles[0]], request);
    expect(status).toBeLessThan(500);
    if (status < 400) return;
    expect(body.code).toMatch(/^[a-z_]+$/);
    expect(body.message).not.toMatch(/\[missing|undefined/);
  };
  await fc.assert(fc.asyncProperty(spoiledRequests(good), answersProperly), RUNS);
});

test.each([
  ['broken JSON', '{"accountId":', 400],
  ['4 MB of JSON', JSON.stringify({ accountId: 'x'.repeat(4_000_000) }), 413],
])('%s is refused', async (_, body, status) => {
  const reply = await fetch(`${company.url}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
  });
  expect(reply.status).toBe(status);
  expect(await reply.json()).toHaveProperty('message');
});
