import { Refusal } from '../http/refusal';
import type { OpenCall } from '../http/route';
import type { Variant } from './store';

/** Larger reads are faster, but every download under way holds a few of them in memory. */
const READ_BYTES = 256 * 1024;

/** Sends a stored file, with Range support. It never changes, so a device may keep it, but no shared cache may. */
export function sendMedia(
  { service, res }: OpenCall,
  key: string,
  variant: Variant,
  headers: Record<string, string> = {},
): Promise<void> {
  const options = {
    highWaterMark: READ_BYTES,
    dotfiles: 'allow' as const,
    lastModified: false,
    headers: {
      'Content-Type': 'image/jpeg',
      'Cache-Control': 'private, max-age=31536000, immutable',
      Vary: 'Authorization',
      ETag: `"${key}"`,
      ...headers,
    },
  };
  return new Promise((resolve, reject) => {
    res.sendFile(service.media.pathOf(key, variant), options, (cause?: NodeJS.ErrnoException) => {
      const readerLeft = cause?.code === 'ECONNABORTED' || cause?.syscall === 'write';
      if (!cause || readerLeft) resolve();
      else reject(cause.syscall ? new Refusal('storage_unavailable', { cause }) : cause);
    });
  });
}
