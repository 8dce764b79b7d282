import { create } from 'axios';
import type { z } from 'zod';
import type { Locale } from '@/domain/accounts';
import type { Device } from '../device/ports';
import { ApiError, errorFor } from './errors';

const SILENCE_MS = 20_000;
/** Progress counts what the system has taken, and its buffers can need this long to drain on a weak signal. */
const DRAIN_MS = 120_000;

export interface ApiRequest<T> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: object;
  body?: unknown;
  /** What our server answers. Anything else counts as not having reached it. */
  answer: z.ZodType<T>;
  idempotencyKey?: string;
  signal?: AbortSignal;
  onUpload?: (fraction: number) => void;
}

export interface Download {
  path: string;
  query?: object;
  mime: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** Called before the first bytes. `partial` is true if the server honoured the Range header. */
  onStart: (partial: boolean) => Promise<void>;
  onBytes: (bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
}

export interface Client {
  request<T>(request: ApiRequest<T>, token?: string): Promise<T>;
  download(download: Download, token?: string): Promise<void>;
}

interface Watch {
  signal: AbortSignal;
  /** Something has moved, so the wait starts again. */
  alive: (waitMs?: number) => void;
  lost: () => never;
}

/** Gives up after 20 s of silence, however long the whole transfer takes. */
async function watched<T>(cancel: AbortSignal | undefined, work: (watch: Watch) => Promise<T>): Promise<T> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function alive(waitMs = SILENCE_MS): void {
    clearTimeout(timer);
    if (!controller.signal.aborted) timer = setTimeout(abort, waitMs);
  }
  function lost(): never {
    throw new ApiError(cancel?.aborted ? 'cancelled' : 'unreachable');
  }
  if (cancel?.aborted) lost();
  cancel?.addEventListener('abort', abort);
  alive();
  try {
    return await work({ signal: controller.signal, alive, lost });
  } finally {
    cancel?.removeEventListener('abort', abort);
    clearTimeout(timer);
    abort();
  }
}

export function createClient(device: Pick<Device, 'serverUrl' | 'fetch'>, locale: () => Locale): Client {
  const http = create({ baseURL: device.serverUrl, validateStatus: null });
  const headersWith = (token?: string): Record<string, string> => ({
    'Accept-Language': locale(),
    ...(token && { Authorization: `Bearer ${token}` }),
  });

  return {
    request: ({ method, path, query, body, answer, idempotencyKey, onUpload, signal: cancel }, token) =>
      watched(cancel, async ({ signal, alive, lost }) => {
        const { status, data, headers } = await http
          .request({
            method,
            url: path,
            params: query,
            data: body,
            signal,
            headers: {
              ...headersWith(token),
              'Idempotency-Key': idempotencyKey,
              // Axios would label a form as URL-encoded, which Android's networking refuses to send.
              ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
            },
            onDownloadProgress: () => alive(),
            onUploadProgress:
              onUpload &&
              (({ progress = 0 }) => {
                alive(progress < 1 ? SILENCE_MS : DRAIN_MS);
                onUpload(progress);
              }),
          })
          .catch(lost);
        if (status >= 300) throw errorFor(status, data, headers['retry-after']);
        const parsed = answer.safeParse(status === 204 ? undefined : data);
        if (!parsed.success) throw new ApiError('unreachable', { status });
        return parsed.data;
      }),

    download: ({ path, query, mime, headers, onStart, onBytes, signal: cancel }, token) =>
      watched(cancel, async ({ signal, alive, lost }) => {
        const url = http.getUri({ url: path, params: query });
        const response = await device
          .fetch(url, { headers: { ...headersWith(token), ...headers }, signal })
          .catch(lost);
        if (!response.ok) {
          throw errorFor(response.status, await response.json().catch(() => null), response.headers.get('retry-after'));
        }
        if (!response.body || !response.headers.get('content-type')?.startsWith(mime)) return lost();
        await onStart(response.status === 206);
        const reader = response.body.getReader();
        for (let part = await reader.read().catch(lost); !part.done; part = await reader.read().catch(lost)) {
          alive();
          await onBytes(part.value);
        }
      }),
  };
}
