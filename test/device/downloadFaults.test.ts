import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startCompany } from '../support/company';
import { answerWith, loseRequest, onRequests } from '../support/link';
import { pdf, seeded } from '../support/samples';
import { eventually, phoneOf } from './support/phone';
import { corruptAt, cutAt, FILE, fileRequests, stallAt, withBody } from './support/transfers';

let company;
beforeAll(async () => {
  company = await startCompany();
  return company.stop;
});

async function scene(size) {
  const house = await company.house();
  const bytes = pdf(size);
  const document = await house.document({}, bytes);
  const phone = await phoneOf(house.customer);
  const { downloads } = phone.workspace;
  const isExact = async () => (await phone.open(document))?.equals(bytes);
  return { document, phone, downloads, isExact, transfer: () => downloads.transfers.get()[document.id] };
}

/** Shortens the 20 s of silence after which the app gives a transfer up. */
function losePatience() {
  const real = setTimeout;
  vi.stubGlobal('setTimeout', (action, ms, ...rest) => real(action, ms === 20_000 ? 100 : ms, ...rest));
  onTestFinished(vi.unstubAllGlobals);
}

test('200 downloads that meet random faults end as the exact file or as not downloaded', async () => {
  const random = seeded('downloads');
  const house = await company.house();
  const originals = [];
  for (let count = 0; count < 4; count++) {
    const bytes = pdf(1000 + count * 150_000 + random.below(100_000));
    originals.push({ bytes, document: await house.document({}, bytes) });
  }
  const phone = await phoneOf(house.customer);
  const { downloads, shelf } = phone.workspace;
  const faults = [
    ...[cutAt, cutAt, stallAt, corruptAt, corruptAt].map((fault) => () => fault(random.next())),
    () => loseRequest,
    () => answerWith(random.pick([401, 403, 404, 416, 429, 500, 502, 503]), '<h1>Error</h1>'),
    () => answerWith(200, '<h1>Sign in to the Wi-Fi</h1>'),
    () => answerWith(random.pick([200, 206]), pdf(10 + random.below(600_000)), { 'Content-Type': 'application/pdf' }),
  ];
  const planned = new Map();
  phone.link.fault = (req) => planned.get(req.path)?.shift();
  phone.inFront.set(false);
  losePatience();

  async function download({ document, bytes }) {
    const tries = 1 + random.below(4);
    planned.set(
      document.fileUrl,
      Array.from({ length: 1 + random.below(2) }, () => random.pick(faults)()),
    );
    await downloads.remove(document.id);
    for (let tried = 0; tried < tries && !(await phone.open(document)); tried++) await downloads.request(document.id);
    // Asked before opening, which would notice a file of the wrong size and take its mark away.
    const { state } = shelf.markOf(document.id);
    expect(['stored', 'wanted']).toContain(state);
    if (state === 'stored') expect((await phone.open(document)).equals(bytes)).toBe(true);
    return state;
  }

  const endings = [];
  while (endings.length < 200) endings.push(...(await Promise.all(originals.map(download))));
  expect(new Set(endings)).toEqual(new Set(['stored', 'wanted']));
  expect(fileRequests(phone).length).toBeGreaterThan(200);

  vi.unstubAllGlobals();
  planned.clear();
  for (const { document, bytes } of originals) {
    await eventually(async () => {
      await downloads.request(document.id);
      expect((await phone.open(document))?.equals(bytes)).toBe(true);
    });
  }
  expect(await phone.files('documents')).toHaveLength(originals.length);
});

test('a download cut at 90% fetches only the rest, even after a restart', async () => {
  const { phone, document, downloads, transfer, isExact } = await scene(1_000_000);
  phone.link.fault = onRequests(FILE, stallAt(0.9));
  const firstTry = downloads.request(document.id);
  await eventually(() => expect(transfer()).toBe(90));
  phone.link.cut();
  await firstTry;
  expect(await phone.open(document)).toBeNull();

  phone.run.kill();
  const sent = [];
  const measure = withBody((res, body) => sent.push([res.end(body).statusCode, body.length]));
  phone.link.fault = onRequests(FILE, measure, Infinity);
  phone.link.restore();
  await phone.launch();
  await eventually(async () => expect(await isExact()).toBe(true));
  expect(sent).toEqual([[206, 100_000]]);
});

test('a download answered with 401 goes on with a fresh token', async () => {
  const { phone, document, downloads, isExact } = await scene();
  phone.link.fault = onRequests(FILE, answerWith(401, { code: 'not_signed_in', message: 'Sign in' }));
  await downloads.request(document.id);
  expect(await isExact()).toBe(true);
  expect(phone.link.requests).toContain('POST /auth/refresh');
});

test('a file that arrives damaged three times is reported, and none of it is kept', async () => {
  const { phone, document, downloads, transfer } = await scene();
  phone.link.fault = onRequests(FILE, corruptAt(0.5), Infinity);
  await downloads.request(document.id);
  await eventually(() => {
    downloads.hurry();
    expect(transfer()).toBe('damaged');
  });
  expect(fileRequests(phone)).toHaveLength(3);
  expect(await phone.files('documents')).toEqual([]);
});

test('a weak signal does not use up the tries that a damaged file gets', async () => {
  const { phone, document, downloads, transfer, isExact } = await scene();
  const faults = [answerWith(503, ''), cutAt(0.5), corruptAt(0.5)];
  phone.link.fault = (req) => (req.path === document.fileUrl ? faults.shift() : undefined);
  await downloads.request(document.id);
  await eventually(async () => {
    downloads.hurry();
    expect(transfer() === 'damaged' || (await isExact())).toBe(true);
  });
  expect(await isExact()).toBe(true);
});

test.each([0, 300_000, 599_999])('a disk with %i bytes free leaves no file, and says why', async (freeBytes) => {
  const { phone, document, downloads, transfer, isExact } = await scene(600_000);
  phone.disk.freeBytes = freeBytes;
  await downloads.request(document.id);
  expect(transfer()).toBe('no_space');
  expect(await phone.open(document)).toBeNull();
  expect(await phone.files('documents')).toEqual([]);

  phone.disk.freeBytes = Infinity;
  await downloads.request(document.id);
  expect(await isExact()).toBe(true);
});
