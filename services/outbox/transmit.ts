import { answerOf } from '../api/errors';
import type { SignedInApi } from '../api/signedInApi';
import type { Files } from '../device/ports';
import { acknowledged, requestFor } from './commands';
import type { Outbox, OutboxItem } from './outbox';

export interface Line {
  api: SignedInApi;
  files: Files;
  outbox: Outbox;
}

export class FileGoneError extends Error {}

async function formWith(files: Files, fields: object, path: string, mime: string): Promise<FormData> {
  if ((await files.size(path)) === null) throw new FileGoneError();
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value) form.append(name, value);
  form.append('file', await files.formPart(path, mime));
  return form;
}

/** Sends one item: the photos that the server does not have yet, then its request. */
export async function transmit(
  line: Line,
  item: OutboxItem,
  signal: AbortSignal,
  onUpload: (fraction: number) => void,
): Promise<void> {
  const { api, files, outbox } = line;
  const { command } = item;
  for (const [index, { id, path, takenAt }] of (command.photos ?? []).entries()) {
    if (index < item.uploaded) continue;
    await api.request({
      method: 'POST',
      path: `/projects/${command.projectId}/photos`,
      body: await formWith(files, { id, takenAt, category: command.photoCategory }, path, 'image/jpeg'),
      answer: acknowledged,
      idempotencyKey: `${item.id}-${index}`,
      signal,
      onUpload,
    });
    await outbox.markUploaded(item.id, index + 1);
  }

  const request = { ...requestFor(command), idempotencyKey: item.id, signal };
  if (command.type === 'uploadDocument') {
    request.body = await formWith(files, Object(request.body), command.file.path, command.file.mime);
    request.onUpload = onUpload;
  }
  try {
    await api.request(request);
  } catch (error) {
    // A server restored from a backup may have lost the photos of an earlier try.
    if (!item.uploaded || answerOf(error).body?.code !== 'unknown_photo') throw error;
    await transmit(line, { ...item, uploaded: 0 }, signal, onUpload);
  }
}
