import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { access, constants, mkdir, readdir, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { SIGNATURE_BYTES } from '@/domain/documentRules';
import { Refusal } from '../http/refusal';

const suffixes = { file: '', thumbnail: '.thumb', upload: '.upload' };
const KEY_LENGTH = 36;
const OUR_FILE = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(\.thumb|\.upload)?$/;

/** What is served, its thumbnail, or a photo as it arrived. */
export type Variant = keyof typeof suffixes;

export interface StoredFile {
  key: string;
  sizeBytes: number;
  sha256: string;
  /** The first bytes, which tell what kind of file it is. */
  head: Buffer;
}

/** Files by key: a UUID that the server chooses, so no user's text ever reaches a path. A file never changes. */
export interface MediaStore {
  pathOf(key: string, variant: Variant): string;
  /** Streams to disk, and resolves once the bytes are flushed. */
  save(key: string, variant: Variant, source: NodeJS.ReadableStream | Buffer[]): Promise<StoredFile>;
  /** A file that cannot be removed is left for the sweep. */
  discard(key: string, variants?: Variant[]): Promise<void>;
  folders(): Promise<string[]>;
  filesOlderThan(folder: string, cutoff: Date): Promise<{ key: string; isUpload: boolean }[]>;
}

export async function openMediaStore(root: string): Promise<MediaStore> {
  await mkdir(root, { recursive: true });
  await access(root, constants.W_OK);
  const pathOf = (key: string, variant: Variant): string => join(root, key.slice(0, 2), key + suffixes[variant]);

  return {
    pathOf,

    async save(key, variant, source) {
      const hash = createHash('sha256');
      let head = Buffer.alloc(0);
      async function* measure(chunks: AsyncIterable<string | Buffer> | Buffer[]): AsyncIterable<string | Buffer> {
        for await (const chunk of chunks) {
          if (head.length < SIGNATURE_BYTES) head = Buffer.concat([head, Buffer.from(chunk.slice(0, SIGNATURE_BYTES))]);
          hash.update(chunk);
          yield chunk;
        }
      }
      try {
        await mkdir(dirname(pathOf(key, variant)), { recursive: true });
        const file = createWriteStream(pathOf(key, variant), { flags: 'wx', flush: variant !== 'upload' });
        await pipeline(measure(source), file);
        return { key, sizeBytes: file.bytesWritten, sha256: hash.digest('hex'), head };
      } catch (cause) {
        throw (cause as NodeJS.ErrnoException).syscall ? new Refusal('storage_unavailable', { cause }) : cause;
      }
    },

    async discard(key, variants = ['file', 'thumbnail', 'upload']) {
      await Promise.allSettled(variants.map((variant) => rm(pathOf(key, variant), { force: true })));
    },

    folders: async () => (await readdir(root)).filter((name) => /^[0-9a-f]{2}$/.test(name)),

    async filesOlderThan(folder, cutoff) {
      const names: string[] = [];
      for (const name of await readdir(join(root, folder))) {
        if (OUR_FILE.test(name) && (await stat(join(root, folder, name))).mtime < cutoff) names.push(name);
      }
      return names.map((name) => ({ key: name.slice(0, KEY_LENGTH), isUpload: name.endsWith(suffixes.upload) }));
    },
  };
}
