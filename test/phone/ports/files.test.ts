import { createHash, randomUUID } from 'node:crypto';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { expoFiles as files, fileAt } from '@/services/device/expoFiles';

// expo-file-system's own code runs here, on the in-memory native module that Expo publishes with it.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digest: (algorithm, bytes) => jest.requireActual('node:crypto').subtle.digest(algorithm, bytes),
}));

const bytes = (...values) => new Uint8Array(values);
const contentOf = async (path) => [...(await fileAt(path).bytes())];

let user;
beforeEach(() => {
  user = randomUUID();
});

test('append makes the file and its folders, then adds to the end', async () => {
  await files.append(`${user}/documents/plan.part`, bytes(1, 2));
  await files.append(`${user}/documents/plan.part`, bytes(3));
  expect(await contentOf(`${user}/documents/plan.part`)).toEqual([1, 2, 3]);
});

test('size tells an empty file from a missing one', async () => {
  await files.append(`${user}/empty`, bytes());
  await files.append(`${user}/full`, bytes(1, 2, 3));
  expect(await Promise.all(['empty', 'full', 'missing'].map((name) => files.size(`${user}/${name}`)))).toEqual([
    0,
    3,
    null,
  ]);
});

test("adopt takes a picker's file out of the cache, which the system may purge", async () => {
  const picked = new File(Paths.cache, 'picked.jpg');
  picked.write(bytes(7, 8));
  await files.adopt(picked.uri, `${user}/queued/photo.jpg`);
  expect(await contentOf(`${user}/queued/photo.jpg`)).toEqual([7, 8]);
  expect(await files.uri(`${user}/queued/photo.jpg`)).toBe(`${Paths.document.uri}${user}/queued/photo.jpg`);
  expect(picked.exists).toBe(false);
});

test('move makes the folder, and replaces a file that is already there', async () => {
  for (const revision of [1, 2]) {
    await files.append(`${user}/plan.part`, bytes(revision));
    await files.move(`${user}/plan.part`, `${user}/documents/plan.pdf`);
  }
  expect(await contentOf(`${user}/documents/plan.pdf`)).toEqual([2]);
  expect(await files.size(`${user}/plan.part`)).toBeNull();
});

test('remove takes one file or a whole folder, and lets a missing one be', async () => {
  for (const name of ['a', 'b', 'inner/c']) await files.append(`${user}/${name}`, bytes(1));
  await files.remove(`${user}/a`);
  await files.remove(`${user}/missing`);
  expect((await files.list(user)).sort()).toEqual(['b', 'inner']);
  await files.remove(user);
  expect(await files.list(user)).toEqual([]);
  expect(await files.size(`${user}/inner/c`)).toBeNull();
});

test('head reads the first bytes, or as many as there are', async () => {
  await files.append(`${user}/file`, bytes(1, 2, 3));
  expect([...(await files.head(`${user}/file`, 2))]).toEqual([1, 2]);
  expect([...(await files.head(`${user}/file`, 16))]).toEqual([1, 2, 3]);
});

test('sha256 covers the whole file', async () => {
  await files.append(`${user}/file`, bytes(1, 2));
  await files.append(`${user}/file`, bytes(3));
  const expected = createHash('sha256')
    .update(bytes(1, 2, 3))
    .digest('hex');
  expect(Buffer.from(await files.sha256(`${user}/file`)).toString('hex')).toBe(expected);
});

test("formPart names the file for React Native's networking to stream", async () => {
  expect(await files.formPart(`${user}/photo.jpg`, 'image/jpeg')).toEqual({
    uri: `${Paths.document.uri}${user}/photo.jpg`,
    name: 'file',
    type: 'image/jpeg',
  });
});
