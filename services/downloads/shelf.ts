import type { Document } from '@/domain/documents';
import { safeFileName } from '@/utils/fileNames';
import type { DownloadMark, Kept } from '../cache/kept';
import type { Files } from '../device/ports';
import { takingTurns } from '../timing';

/** The documents on the device: a folder each, and a mark that says what is in it. Nothing here touches the network. */
export class Shelf {
  private readonly files: Files;
  private readonly kept: Kept;
  private readonly folder: string;
  private readonly inTurn = takingTurns();

  constructor(files: Files, kept: Kept, folder: string) {
    this.files = files;
    this.kept = kept;
    this.folder = folder;
  }

  markOf(id: string): DownloadMark | undefined {
    return this.kept.get('downloads')?.[id];
  }

  mark(id: string, mark: DownloadMark | undefined): Promise<void> {
    return this.kept.set('downloads', { ...this.kept.get('downloads'), [id]: mark });
  }

  /** Where a download grows until it has been checked. */
  partPath(id: string): string {
    return `${this.folder}/${id}/part`;
  }

  /** Gives a checked file its readable name. Only from now on does it count as downloaded. */
  async shelve({ id, name, mime }: Document, from: string): Promise<string> {
    const fileName = safeFileName(name, mime);
    const path = `${this.folder}/${id}/${fileName}`;
    // Where the file system ignores case, moving a file onto its own name would delete it.
    if (path.toLowerCase() === from.toLowerCase()) return from;
    await this.files.move(from, path);
    await this.mark(id, { state: 'stored', fileName });
    return path;
  }

  /** The stored file, under the document's present name. If it has gone, the mark says so from now on. */
  find(document: Document): Promise<string | null> {
    // Two at once would both try to rename the file.
    return this.inTurn(() => this.lookFor(document));
  }

  private async lookFor(document: Document): Promise<string | null> {
    const mark = this.markOf(document.id);
    if (mark?.state !== 'stored') return null;
    const path = `${this.folder}/${document.id}/${mark.fileName}`;
    if ((await this.files.size(path)) === document.sizeBytes) return this.shelve(document, path);
    if (this.markOf(document.id) !== mark) return this.lookFor(document);
    await this.remove(document.id, { state: 'gone' });
    return null;
  }

  async remove(id: string, mark?: DownloadMark): Promise<void> {
    // On a full disk the mark can be written only after the file has made room, but it holds in memory from now.
    await this.mark(id, mark).catch(() => undefined);
    await this.files.remove(`${this.folder}/${id}`);
  }

  /** Every id that has a mark or a folder. */
  async ids(): Promise<string[]> {
    const marked = Object.keys(this.kept.get('downloads') ?? {}).filter((id) => this.markOf(id));
    return [...new Set([...marked, ...(await this.files.list(this.folder))])];
  }
}
