import type { Document } from '@/domain/documents';
import { ApiError } from '../api/errors';
import type { SignedInApi } from '../api/signedInApi';
import type { Files } from '../device/ports';

const WRITE_BYTES = 256 * 1024;

export class DamagedFileError extends Error {}

const hex = (digest: ArrayBuffer): string =>
  Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');

/** Brings the file at `path` up to the whole document, going on from what is there, and checks it. */
export async function fetchFile(
  { api, files }: { api: SignedInApi; files: Files },
  { fileUrl, mime, sizeBytes, sha256 }: Document,
  path: string,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<void> {
  let received = (await files.size(path)) ?? 0;
  // The network delivers a few kilobytes at a time, too little to open the file for.
  const buffer = new Uint8Array(WRITE_BYTES);
  let buffered = 0;
  async function flush(): Promise<void> {
    const bytes = buffer.slice(0, buffered);
    buffered = 0;
    if (bytes.length) await files.append(path, bytes);
  }

  async function onStart(partial: boolean): Promise<void> {
    if (partial) return;
    await files.remove(path);
    received = 0;
  }

  async function onBytes(bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    received += bytes.length;
    if (received > sizeBytes) throw new DamagedFileError();
    if (buffered + bytes.length > WRITE_BYTES) {
      await flush();
      await files.append(path, bytes);
    } else {
      buffer.set(bytes, buffered);
      buffered += bytes.length;
    }
    onProgress(received / sizeBytes);
  }

  if (received < sizeBytes) {
    const headers = received ? { Range: `bytes=${received}-`, 'If-Range': `"${sha256}"` } : undefined;
    await api.download({ path: fileUrl, mime, headers, signal, onStart, onBytes }).finally(flush);
  }
  if (received < sizeBytes) throw new ApiError('unreachable');
  if (hex(await files.sha256(path)) !== sha256) throw new DamagedFileError();
}
