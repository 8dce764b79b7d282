import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import multer from 'multer';
import { limits } from '@/domain/limits';
import { problem } from '@/domain/problem';
import { refusalFor } from '../http/errors';
import { Refusal } from '../http/refusal';
import type { OpenCall } from '../http/route';
import type { StoredFile, Variant } from './store';

const FORM_BYTES = 64 * 1024;
const formLimits = { files: 1, fields: 20, fieldSize: 8 * 1024, fileSize: limits.fileBytes + 1 };

export interface Upload extends StoredFile {
  fileName: string;
  /** Call it when a row has been written for the file. Otherwise the file is removed. */
  keep: () => void;
}

const tooLarge = (): Refusal =>
  new Refusal(problem('file_too_large', { max: limits.fileMegabytes }), { field: 'file' });

/** Streams the form's one file to the media store, and leaves its other fields in the request's body. */
async function receive({ service, req, res }: OpenCall, key: string, variant: Variant): Promise<StoredFile> {
  if (Number(req.headers['content-length']) > limits.fileBytes + FORM_BYTES) throw tooLarge();
  let saving: Promise<StoredFile> | undefined;
  let stopReading = (): void => undefined;
  const storage: multer.StorageEngine = {
    _handleFile(_req, { stream }, done) {
      stopReading = () => void stream.destroy();
      saving = service.media.save(key, variant, stream);
      saving.then(() => done(null, {}), done);
    },
    _removeFile: (_req, _file, done) => done(null),
  };
  try {
    await promisify(
      multer({ storage, limits: formLimits, defParamCharset: 'utf8', preservePath: true }).single('file'),
    )(req, res);
  } catch (error) {
    stopReading();
    await Promise.allSettled([saving]);
    if (error instanceof Refusal) throw error;
    const code = error instanceof multer.MulterError ? error.code : undefined;
    if (code === 'LIMIT_FILE_SIZE') throw tooLarge();
    throw new Refusal(code === 'LIMIT_FILE_COUNT' || code === 'LIMIT_UNEXPECTED_FILE' ? 'file_missing' : 'bad_request');
  }
  const file = await saving;
  if (!file) throw new Refusal('file_missing', { field: 'file' });
  if (file.sizeBytes > limits.fileBytes) throw tooLarge();
  if (!file.sizeBytes) throw new Refusal('file_empty', { field: 'file' });
  return file;
}

/** Hands a request's file to `store`. A refused or repeated upload leaves no file behind. */
export async function withUpload<T>(
  call: OpenCall,
  variant: Variant,
  store: (upload: Upload) => Promise<T>,
): Promise<T> {
  const key = randomUUID();
  let kept = false;
  try {
    const file = await receive(call, key, variant);
    return await store({ ...file, fileName: call.req.file?.originalname ?? '', keep: () => (kept = true) });
  } catch (error) {
    // After a lost database connection the row may have committed, so only a refusal is sure to have left none.
    if (refusalFor(error as Error)) kept = false;
    throw error;
  } finally {
    await call.service.media.discard(key, kept ? ['upload'] : undefined);
  }
}
