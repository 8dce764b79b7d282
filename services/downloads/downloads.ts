import { currentRevisions } from '@/domain/documentRules';
import type { Document } from '@/domain/documents';
import { answerOf, failureOf } from '../api/errors';
import type { SignedInApi } from '../api/signedInApi';
import type { Reader } from '../cache/database';
import type { Kept } from '../cache/kept';
import { listRecords } from '../cache/records';
import type { Files } from '../device/ports';
import { Retries } from '../retries';
import { Store } from '../store';
import { DamagedFileError, fetchFile } from './fetchFile';
import type { Shelf } from './shelf';

const IN_BACKGROUND_AT_ONCE = 2;
const AT_ONCE = 4;
const TRIES_WHEN_DAMAGED = 3;

export type DownloadFailure = 'no_space' | 'damaged' | 'refused';
/** A percentage while bytes arrive, or why they have stopped for good. */
type Transfer = number | DownloadFailure;

interface Parts {
  api: SignedInApi;
  db: Reader;
  files: Files;
  kept: Kept;
  shelf: Shelf;
}

/** Decides which documents to fetch, and when. */
export class Downloads {
  readonly transfers = new Store<Record<string, Transfer | undefined>>({});
  readonly unmetered = new Store(false);
  private readonly parts: Parts;
  private readonly running = new Map<string, { controller: AbortController; done: Promise<void> }>();
  private readonly retries = new Retries(() => this.pump());
  private readonly timesDamaged = new Map<string, number>();
  private documents: Document[] = [];
  private stopped = false;

  constructor(parts: Parts) {
    this.parts = parts;
    this.unmetered.subscribe(() => this.pump());
  }

  /** Follows the cache: drops the files of documents that have left it, and fetches what is now due. */
  async reconcile({ checkFiles = false } = {}): Promise<void> {
    const { db, shelf } = this.parts;
    // A download has no folder until its first bytes are written.
    const held = [...(await shelf.ids()), ...this.running.keys()];
    // A document that is still in the outbox has no file on the server yet.
    this.documents = (await listRecords(db, 'document')).filter((document) => document.fileUrl);
    const known = new Set(this.documents.map(({ id }) => id));
    for (const id of held.filter((each) => !known.has(each))) {
      await this.abort(id);
      await shelf.remove(id);
    }
    if (checkFiles) for (const document of this.documents) await shelf.find(document);
    this.pump();
  }

  /** Fetches a document now, on any network. Resolves after one try; if that was cut off, more follow. */
  async request(id: string): Promise<void> {
    this.forgetFailures(id);
    if (!this.running.has(id)) this.report(id, undefined);
    await this.parts.shelf.mark(id, { state: 'wanted' });
    await this.reconcile();
    await this.running.get(id)?.done;
  }

  /** Cancels a download or removes its file. */
  async remove(id: string): Promise<void> {
    await this.parts.shelf.remove(id, { state: 'declined' });
    await this.abort(id);
    await this.parts.shelf.remove(id, { state: 'declined' });
    this.report(id, undefined);
  }

  async removeAll(): Promise<void> {
    const stopped = this.parts.kept.set('offlineProjects', []);
    const removed = this.parts.shelf
      .ids()
      .then((ids) => Promise.all([...ids, ...this.running.keys()].map((id) => this.remove(id))));
    await Promise.all([stopped, removed]);
  }

  async keepOffline(projectId: string, keep: boolean): Promise<void> {
    const { kept, shelf } = this.parts;
    const others = (kept.get('offlineProjects') ?? []).filter((id) => id !== projectId);
    await kept.set('offlineProjects', keep ? [...others, projectId] : others);
    for (const { id } of this.documents.filter((document) => keep && document.projectId === projectId)) {
      if (shelf.markOf(id)?.state === 'declined') await shelf.mark(id, undefined);
      if (!this.running.has(id)) this.report(id, undefined);
    }
    this.pump();
  }

  async allowMobileData(allow: boolean): Promise<void> {
    await this.parts.kept.set('useMobileData', allow);
    this.pump();
  }

  hurry(): void {
    this.retries.hurry();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.retries.stop();
    await Promise.all([...this.running.keys()].map((id) => this.abort(id)));
  }

  private async abort(id: string): Promise<void> {
    this.running.get(id)?.controller.abort();
    await this.running.get(id)?.done;
  }

  private pump(): void {
    if (this.stopped) return;
    const { kept, shelf } = this.parts;
    const stateOf = ({ id }: Document): string => shelf.markOf(id)?.state ?? 'absent';
    const projects = this.unmetered.get() || kept.get('useMobileData') ? (kept.get('offlineProjects') ?? []) : [];
    const tapped = this.documents.filter((document) => stateOf(document) === 'wanted');
    const automatic = currentRevisions(this.documents).filter(
      (document) => projects.includes(document.projectId) && ['absent', 'gone'].includes(stateOf(document)),
    );
    const due = new Set([...tapped, ...automatic].map(({ id }) => id));
    this.running.forEach(({ controller }, id) => due.has(id) || controller.abort());
    tapped.forEach((document) => this.start(document, AT_ONCE));
    automatic.forEach((document) => this.start(document, IN_BACKGROUND_AT_ONCE));
  }

  private start(document: Document, atOnce: number): void {
    const { id } = document;
    if (this.running.size >= atOnce || this.running.has(id) || this.retries.isWaiting(id) || this.transfers.get()[id])
      return;
    const controller = new AbortController();
    const done = this.run(document, controller.signal).then((failure) => {
      this.running.delete(id);
      this.report(id, failure);
      this.pump();
    });
    this.running.set(id, { controller, done });
  }

  private async run(document: Document, signal: AbortSignal): Promise<DownloadFailure | undefined> {
    const { id } = document;
    const part = this.parts.shelf.partPath(id);
    try {
      this.report(id, 0);
      await fetchFile(this.parts, document, part, signal, (fraction) => this.report(id, Math.floor(fraction * 100)));
      if (!signal.aborted) await this.parts.shelf.shelve(document, part);
      this.forgetFailures(id);
    } catch (error) {
      if (signal.aborted) return undefined;
      const failure = failureOf(error);
      // Only bytes that the network cut short are worth going on from.
      if (!failure || failure === 'refused') await this.parts.files.remove(part).catch(() => undefined);
      if (failure === 'refused') return 'refused';
      if (!failure && !(error instanceof DamagedFileError)) return 'no_space';
      if (!failure && this.countDamage(id) >= TRIES_WHEN_DAMAGED) return 'damaged';
      this.retries.later(id, answerOf(error).retryAfterMs);
    }
    return undefined;
  }

  private countDamage(id: string): number {
    const times = (this.timesDamaged.get(id) ?? 0) + 1;
    this.timesDamaged.set(id, times);
    return times;
  }

  private forgetFailures(id: string): void {
    this.retries.forget(id);
    this.timesDamaged.delete(id);
  }

  private report(id: string, transfer: Transfer | undefined): void {
    if (this.transfers.get()[id] !== transfer) this.transfers.set({ ...this.transfers.get(), [id]: transfer });
  }
}
