import { delMany, get, keys, set, update } from 'idb-keyval';
import type { Files } from '@/services/device/ports';

async function read(path: string): Promise<Blob> {
  const blob = await get<Blob>(path);
  if (!blob) throw new Error('No such file');
  return blob;
}

const pathsIn = async (folder: string): Promise<string[]> =>
  (await keys<string>()).filter((path) => path.startsWith(`${folder}/`));

/** Files as blobs in IndexedDB, by path. */
export const browserFiles: Files = {
  adopt: async (sourceUri, path) => set(path, new Blob([await (await fetch(sourceUri)).arrayBuffer()])),
  append: (path, bytes) => update<Blob>(path, (before) => new Blob([before ?? '', bytes])),
  async move(from, to) {
    await set(to, await read(from));
    await delMany([from]);
  },
  remove: async (path) => delMany([path, ...(await pathsIn(path))]),
  size: async (path) => (await get<Blob>(path))?.size ?? null,
  head: async (path, length) => new Uint8Array(await (await read(path)).slice(0, length).arrayBuffer()),
  sha256: async (path) => crypto.subtle.digest('SHA-256', await (await read(path)).arrayBuffer()),
  list: async (folder) => [
    ...new Set((await pathsIn(folder)).map((path) => path.slice(folder.length + 1).split('/')[0])),
  ],
  uri: async (path) => URL.createObjectURL(await read(path)),
  formPart: async (path, type) => new Blob([await read(path)], { type }),
};
