import { open, type FileHandle } from 'node:fs/promises';
import type { Response } from 'express';
import { Refusal } from '../http/refusal';
import { openRoute, type OpenCall, type Route } from '../http/route';
import type { Variant } from './store';

const READ_BYTES = 512 * 1024;

interface Wanted {
  key: string;
  variant: Variant;
  headers?: Record<string, string>;
}

/** From `start` to `end`, both included. */
interface Span {
  start: number;
  end: number;
}

/** The one range that a resumed download asks for, else the whole file. */
function spanFor({ req, res }: OpenCall, size: number): Span {
  const sameFile = [undefined, res.get('ETag')].includes(req.get('If-Range'));
  const ranges = sameFile ? req.range(size, { combine: true }) : undefined;
  if (ranges === -1) throw new Refusal('bad_range');
  if (!Array.isArray(ranges) || ranges.type !== 'bytes' || ranges.length > 1) return { start: 0, end: size - 1 };
  res.status(206).set('Content-Range', `bytes ${ranges[0].start}-${ranges[0].end}/${size}`);
  return ranges[0];
}

/** Goes through one buffer. A read stream makes a new one for each read, and collecting those costs more than sending. */
async function copy(file: FileHandle, { start, end }: Span, res: Response): Promise<void> {
  const buffer = Buffer.allocUnsafe(Math.min(READ_BYTES, end + 1 - start));
  const readerLeft = new Promise((resolve) => res.once('close', resolve));
  for (let at = start; at <= end && !res.destroyed;) {
    const { bytesRead } = await file.read(buffer, 0, Math.min(buffer.length, end + 1 - at), at);
    if (!bytesRead) throw new Error('A stored file shrank while it was being sent');
    at += bytesRead;
    await Promise.race([new Promise((sent) => res.write(buffer.subarray(0, bytesRead), sent)), readerLeft]);
  }
}

async function send(call: OpenCall, { key, variant, headers }: Wanted): Promise<void> {
  const { service, req, res } = call;
  // A file never changes, so a device may keep it, but no shared cache may.
  res.set({
    'Content-Type': 'image/jpeg',
    'Cache-Control': 'private, max-age=31536000, immutable',
    'Accept-Ranges': 'bytes',
    Vary: 'Authorization',
    ETag: `"${key}"`,
    ...headers,
  });
  if (req.fresh) return void res.status(304).end();

  const file = await open(service.media.pathOf(key, variant)).catch((cause: unknown) => {
    throw new Refusal('storage_unavailable', { cause });
  });
  try {
    const span = spanFor(call, (await file.stat()).size);
    res.setHeader('Content-Length', span.end + 1 - span.start);
    if (req.method !== 'HEAD') await copy(file, span, res);
    res.end();
  } finally {
    await file.close();
  }
}

/** A route that answers with the stored file that `find` names. `find` checks who may see it. */
export function fileRoute(path: string, find: (call: OpenCall) => Promise<Wanted>): Route {
  return { ...openRoute('get', path, async (call) => send(call, await find(call))), sendsFile: true };
}
