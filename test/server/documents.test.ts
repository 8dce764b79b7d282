import { createHash } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { formOf } from '@/dev/server/caller';
import { filesIn, startCompany } from '../support/company';
import { jpeg, pdf, picture } from '../support/samples';
import { attempt, outcome } from './replies';

const LIMIT = 25 * 1024 * 1024;

let company, house;

beforeAll(async () => {
  company = await startCompany();
  house = await company.house();
});
afterAll(() => company.stop());

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const upload = (bytes, fileName = 'file.pdf') =>
  house.staff.send('POST', `${house.path}/documents`, formOf({ type: 'contract' }, bytes, fileName));
const pdfAfter = (start) => Buffer.concat([Buffer.from(start), pdf()]);

test.each([
  ['a PDF of exactly 25 MB', () => pdf(LIMIT), 'application/pdf'],
  ['a PDF whose header starts late', () => pdfAfter('x'.repeat(656)), 'application/pdf'],
  ['a JPEG named .pdf', () => jpeg(), 'image/jpeg'],
  ['a PNG named .pdf', () => picture().png().toBuffer(), 'image/png'],
])('%s comes back byte for byte, as what it is', async (_, bytesOf, mime) => {
  const bytes = await bytesOf();
  const { body: document } = await upload(bytes);
  const { headers, body } = await house.customer.send('GET', document.fileUrl);

  expect(document).toMatchObject({ mime, sizeBytes: bytes.length, sha256: sha256(bytes) });
  expect(headers.get('content-type')).toBe(mime);
  expect(sha256(body)).toBe(sha256(bytes));
});

test.each([
  ['one byte over 25 MB', () => pdf(LIMIT + 1), '413 file_too_large'],
  ['an empty file', () => Buffer.alloc(0), '400 file_empty'],
  ['text', () => Buffer.from('Just words'), '415 wrong_file_type'],
  ['a web page that holds a PDF', () => pdfAfter('<html>'), '415 wrong_file_type'],
  ['a ZIP archive that holds a PDF', () => pdfAfter('PK\x03\x04'), '415 wrong_file_type'],
])('%s is refused, and leaves no file or row', async (_, bytesOf, expected) => {
  const storage = async () => [await filesIn(company.settings.MEDIA_DIR), await house.list('documents')];
  const before = await storage();

  expect(outcome(await upload(bytesOf()))).toBe(expected);
  expect(await storage()).toEqual(before);
});

test('a Thai file name survives the upload and the download', async () => {
  const name = 'สัญญาว่าจ้าง งวดที่ ๑.pdf';
  const { body } = await upload(pdf(), name);
  const { headers } = await house.customer.send('GET', body.fileUrl);

  expect(body.name).toBe(name);
  expect(headers.get('content-disposition')).toContain(`filename*=UTF-8''${encodeURIComponent(name)}`);
});

test('a download resumes with Range', async () => {
  const bytes = pdf(2000);
  const { fileUrl } = await house.document({}, bytes);
  const from = (start) =>
    house.customer.send('GET', fileUrl, undefined, { Range: `bytes=${start}-`, 'If-Range': `"${sha256(bytes)}"` });

  const rest = await from(1500);
  expect([rest.status, rest.headers.get('content-range')]).toEqual([206, 'bytes 1500-1999/2000']);
  expect(rest.body).toEqual(bytes.subarray(1500));
  expect(outcome(await from(2000))).toBe('416 bad_range');
});

test('a large file arrives exact for slow readers, whole or in part, while another reader leaves', async () => {
  const bytes = pdf(9_000_001);
  const { fileUrl } = await house.document({}, bytes);
  const Authorization = `Bearer ${house.customer.session.accessToken}`;
  const asks = [
    {},
    { Range: 'bytes=7-8000000' },
    { Range: 'bytes=-5' },
    { Range: 'bytes=7-', 'If-Range': '"another"' },
    {},
  ];
  const replies = await Promise.all(
    asks.map((ask) => fetch(company.url + fileUrl, { headers: { Authorization, ...ask } })),
  );
  await replies.pop().body.cancel();

  const received = [];
  for (const reply of replies) received.push([reply.status, sha256(Buffer.from(await reply.arrayBuffer()))]);
  expect(received).toEqual([
    [200, sha256(bytes)],
    [206, sha256(bytes.subarray(7, 8_000_001))],
    [206, sha256(bytes.subarray(-5))],
    [200, sha256(bytes)],
  ]);
});

test('a document has one next revision, and its own file stays', async () => {
  const bytes = pdf();
  const first = await house.document({}, bytes);

  expect(await house.document({ replacesId: first.id })).toMatchObject({ replacesId: first.id });
  await expect(house.document({ replacesId: first.id })).rejects.toThrow('already_replaced');
  expect(await house.customer.get(first.fileUrl)).toEqual(bytes);
});

test('withdrawing a revision joins the ones around it', async () => {
  const first = await house.document();
  const second = await house.document({ replacesId: first.id });
  const third = await house.document({ replacesId: second.id });
  await house.staff.ok('DELETE', `/documents/${second.id}`);

  expect(await house.list('documents')).toContainEqual({ ...third, replacesId: first.id });
});

test("a withdrawn document leaves the customer's list, downloads, device and inbox", async () => {
  const { customer } = house;
  const { id, name, fileUrl, thumbUrl } = await house.document({ name: 'Loan of another family' }, await jpeg());
  const { cursor } = (await customer.get('/sync')).changes;
  expect(JSON.stringify(await customer.get('/notifications'))).toContain(name);

  await house.staff.ok('DELETE', `/documents/${id}`);

  for (const url of [fileUrl, thumbUrl]) expect(await attempt(customer, 'GET', url)).toBe('404 not_found');
  for (const path of [`${house.path}/documents`, '/notifications', '/sync']) {
    expect(JSON.stringify(await customer.get(path)), path).not.toContain(name);
  }
  const { changes } = await customer.get(`/sync?cursor=${encodeURIComponent(cursor)}`);
  expect(changes.removed).toEqual([{ kind: 'document', id }]);
});
