import { mimeOf, SIGNATURE_BYTES } from '@/domain/documentRules';
import { limits } from '@/domain/limits';
import { problem, type Problem } from '@/domain/problem';
import type { LocalDatabase } from '../cache/database';
import type { Device } from '../device/ports';
import type { Command, QueuedFile, QueuedPhoto } from './commands';

type FileProblem = Problem<'file_empty' | 'file_too_large' | 'wrong_file_type'>;

/** Picked files, moved out of the system's cache folder and held for as long as a draft or an outbox item names them. */
export interface Attachments {
  keepPhoto(image: { uri: string; width: number; height: number }, takenAt: string): Promise<QueuedPhoto>;
  /** A file that the server would refuse is not kept. */
  keepDocument(uri: string): Promise<QueuedFile | FileProblem>;
  release(commands: Command[]): Promise<void>;
  /** Removes all that nothing names. Only for start-up, when no picker is part-way. */
  sweep(): Promise<void>;
}

export function createAttachments({ files, newId }: Device, db: LocalDatabase, folder: string): Attachments {
  async function adopt(uri: string): Promise<{ id: string; path: string }> {
    const id = newId();
    await files.adopt(uri, `${folder}/${id}`);
    return { id, path: `${folder}/${id}` };
  }

  // A file that cannot be removed now is met again by the next sweep.
  async function removeUnnamed(paths: string[]): Promise<void> {
    const named = 'select 1 from outbox where instr(command, ?1) union all select 1 from kept where instr(value, ?1)';
    await Promise.allSettled(paths.map(async (path) => (await db.all(named, path)).length || files.remove(path)));
  }

  return {
    keepPhoto: async ({ uri, width, height }, takenAt) => ({ ...(await adopt(uri)), width, height, takenAt }),

    async keepDocument(uri) {
      const { path } = await adopt(uri);
      const sizeBytes = (await files.size(path)) ?? 0;
      const mime = sizeBytes ? mimeOf(await files.head(path, SIGNATURE_BYTES)) : null;
      if (mime && sizeBytes <= limits.fileBytes) return { path, mime, sizeBytes };
      await files.remove(path);
      if (mime) return problem('file_too_large', { max: limits.fileMegabytes });
      return problem(sizeBytes ? 'wrong_file_type' : 'file_empty');
    },

    release(commands) {
      const held = commands.flatMap<{ path: string }>((command) =>
        'file' in command ? [command.file] : (command.photos ?? []),
      );
      return removeUnnamed(held.map(({ path }) => path));
    },

    sweep: async () => removeUnnamed((await files.list(folder)).map((name) => `${folder}/${name}`)),
  };
}
