import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { formOf } from '@/dev/server/caller';
import { filesIn, startCompany } from '../support/company';
import { jpeg, pdf, picture } from '../support/samples';
import { outcome } from './replies';

let company, house;

beforeAll(async () => {
  company = await startCompany();
  house = await company.house();
});
afterAll(() => company.stop());

const upload = (bytes, headers) =>
  house.staff.send('POST', `${house.path}/photos`, formOf({}, bytes, 'site.jpg'), headers);
const fetched = async (url) => sharp(await house.customer.get(url));
const storage = async () => [await filesIn(company.settings.MEDIA_DIR), await company.db.all('select id from photos')];

const SHADE_STEP = 80;

/** A picture of 64 × 32 whose quarters, in reading order, are shades 0 to 3. */
function quarters() {
  const shadeAt = (_, index) => SHADE_STEP * ((index % 64 < 32 ? 0 : 1) + (index < 64 * 16 ? 0 : 2));
  return sharp(Uint8Array.from({ length: 64 * 32 }, shadeAt), { raw: { width: 64, height: 32, channels: 1 } });
}

async function cornerShades(image) {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  return [0, info.width - 1, -info.width, -1].map((index) => Math.round(data.at(index) / SHADE_STEP));
}

test.each([
  [1, [0, 1, 2, 3]],
  [2, [1, 0, 3, 2]],
  [3, [3, 2, 1, 0]],
  [4, [2, 3, 0, 1]],
  [5, [0, 2, 1, 3]],
  [6, [2, 0, 3, 1]],
  [7, [3, 1, 2, 0]],
  [8, [1, 3, 0, 2]],
])('a photo with EXIF orientation %i comes back upright, and so does its thumbnail', async (orientation, corners) => {
  const { body } = await upload(await quarters().withMetadata({ orientation }).jpeg().toBuffer());

  expect([body.width, body.height]).toEqual(orientation < 5 ? [64, 32] : [32, 64]);
  for (const url of [body.url, body.thumbUrl]) expect(await cornerShades(await fetched(url))).toEqual(corners);
});

test('a photo keeps the time it was taken and loses its location', async () => {
  const exif = {
    IFD2: { DateTimeOriginal: '2026:08:14 09:30:00' },
    IFD3: { GPSLatitude: '13/1 45/1 0/1', GPSMapDatum: 'WGS-84' },
  };
  const original = await picture().withExif(exif).jpeg().toBuffer();
  expect(original.includes('WGS-84')).toBe(true);

  const { body } = await upload(original);

  expect(body.takenAt).toBe('2026-08-14T02:30:00.000Z');
  for (const url of [body.url, body.thumbUrl]) expect((await (await fetched(url)).metadata()).exif).toBeUndefined();
});

test('a large photo shrinks to 2048 pixels', async () => {
  const { body } = await upload(await jpeg(4096, 1024));
  expect(await (await fetched(body.url)).metadata()).toMatchObject({ width: 2048, height: 512 });
  expect(await (await fetched(body.thumbUrl)).metadata()).toMatchObject({ width: 480, height: 120 });
});

test('transparency turns white', async () => {
  const { body } = await upload(await picture(8, 8, '#00000000').png().toBuffer());
  expect(new Set(await (await fetched(body.url)).raw().toBuffer())).toEqual(new Set([255]));
});

const noise = () =>
  sharp(randomBytes(200 * 200), { raw: { width: 200, height: 200, channels: 1 } })
    .jpeg()
    .toBuffer();

test.each([
  ['text', () => Buffer.from('Not a picture')],
  ['a PDF', () => pdf()],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a JPEG that is cut short', async () => (await noise()).subarray(0, 5000)],
])('%s gets 415, and leaves no file or row', async (_, bytesOf) => {
  const before = await storage();
  expect(outcome(await upload(await bytesOf()))).toBe('415 not_a_photo');
  expect(await storage()).toEqual(before);
});

test('a repeated upload gets the same photo and stores nothing more', async () => {
  const send = async () => (await upload(await jpeg(), { 'Idempotency-Key': 'one' })).body;
  const [first, before] = [await send(), await storage()];

  expect(await send()).toEqual(first);
  expect(await storage()).toEqual(before);
});

test('the album holds only attached photos, by category', async () => {
  const [roof, other] = [await house.photo({ category: 'roof' }), await house.photo()];
  await house.photo({ category: 'roof' });
  await house.update({ photoIds: [roof.id, other.id] });

  expect(await house.list('photos')).toHaveLength(2);
  expect(await house.customer.list(`${house.path}/photos?category=roof`)).toMatchObject([{ id: roof.id }]);
});

test("an issue cannot take an update's photo by using the update's id", async () => {
  const [stage, photo] = [await house.stage(1), await house.photo()];
  const update = await house.update({ stageId: stage.id, photoIds: [photo.id] });

  await expect(house.issue({ id: update.id, photoIds: [photo.id] })).rejects.toThrow('unknown_photo');
  expect(await house.list('photos')).toContainEqual({
    ...photo,
    stageId: stage.id,
    sourceType: 'update',
    sourceId: update.id,
  });
});
