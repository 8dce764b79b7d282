import { id as idSchema } from '@/domain/fields';
import { limits } from '@/domain/limits';
import { syncAnswer } from '@/domain/sync';
import { failureOf } from './api/errors';
import type { SignedInApi } from './api/signedInApi';
import type { Kept } from './cache/kept';
import { applyChanges } from './cache/records';
import type { Outbox } from './outbox/outbox';
import { Store } from './store';
import { backoffMs } from './timing';

const LONGEST_WAIT_MS = 30_000;
const BETWEEN_POLLS_MS = 200;
const OPENED_PROJECTS_KEPT = 10;

interface Parts {
  api: SignedInApi;
  kept: Kept;
  outbox: Outbox;
  onDisabled: () => void;
  onFailure: (error: unknown) => void;
}

/** Keeps the cache equal to the server. While the app is in front, a held request brings each change as it happens. */
export class Sync {
  /** Whether the last sync worked. */
  readonly online = new Store(true);
  private readonly parts: Parts;
  private asking: (() => void)[] = [];
  private paused = false;
  private stopped = false;
  /** The wait or request under way. `now` cuts it short if it is idle. */
  private step = { controller: new AbortController(), idle: false };

  constructor(parts: Parts) {
    this.parts = parts;
  }

  /** Resolves when a sync that began after this call has ended, well or not. */
  now(): Promise<void> {
    if (this.stopped) return Promise.resolve();
    if (this.step.idle) this.step.controller.abort();
    return new Promise((resolve) => this.asking.push(resolve));
  }

  /** An admin sees every project, and the device holds the few that they opened last. */
  async open(projectId: string): Promise<void> {
    // A mistyped link must not get into the list, or the server would refuse every sync.
    if (!idSchema.safeParse(projectId).success) return;
    const others = (this.parts.kept.get('openedProjects') ?? []).filter((id) => id !== projectId);
    await this.parts.kept.set('openedProjects', [projectId, ...others].slice(0, OPENED_PROJECTS_KEPT));
    await this.now();
  }

  setPaused(paused: boolean): void {
    this.paused = paused;
    if (this.step.idle) this.step.controller.abort();
  }

  stop(): void {
    this.stopped = true;
    this.step.controller.abort();
    this.asking.splice(0).forEach((resolve) => resolve());
  }

  async run(): Promise<void> {
    let failures = 0;
    let upToDate = false;
    while (!this.stopped) {
      const askers = this.asking.splice(0);
      try {
        for (let hold = upToDate && !askers.length; await this.fetchChanges(hold);) hold = false;
        [failures, upToDate] = [0, true];
        this.online.set(true);
      } catch (error) {
        upToDate = false;
        if (failureOf(error) !== 'cancelled' && !this.stopped) {
          failures += 1;
          this.online.set(false);
          this.parts.onFailure(error);
        }
      }
      askers.forEach((resolve) => resolve());
      await this.rest(failures ? backoffMs(failures, LONGEST_WAIT_MS) : BETWEEN_POLLS_MS);
      while (this.paused && !this.asking.length && !this.stopped) await this.rest(LONGEST_WAIT_MS);
    }
  }

  private begin(idle: boolean): AbortSignal {
    this.step = { controller: new AbortController(), idle };
    if (this.stopped) this.step.controller.abort();
    return this.step.controller.signal;
  }

  private async rest(ms: number): Promise<void> {
    if (this.asking.length || this.stopped) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    await new Promise((resolve) => {
      timer = setTimeout(resolve, ms);
      this.begin(true).addEventListener('abort', resolve);
    });
    clearTimeout(timer);
  }

  /** Answers true if the server has more to send. */
  private async fetchChanges(hold: boolean): Promise<boolean> {
    const { api, kept, outbox, onDisabled } = this.parts;
    // Only a request made after an item was acknowledged is sure to bring its record.
    const sent = outbox.items.get().flatMap(({ id, state }) => (state === 'sent' ? id : []));
    const wait = hold && !sent.length;
    const opened = new Set([...(kept.get('openedProjects') ?? []), ...(kept.get('offlineProjects') ?? [])]);
    const open = kept.get('user')?.role === 'admin' ? [...opened].slice(0, limits.adminOpenProjects).join() : undefined;
    const query = { cursor: kept.get('cursor'), open, wait };
    const { active, changes } = await api.request({
      path: '/sync',
      query,
      answer: syncAnswer,
      signal: this.begin(wait),
    });
    if (!active) onDisabled();
    if (this.stopped) return false;

    if (changes || sent.length) {
      await outbox.change(async (tx) => {
        if (!changes?.more) await outbox.removeIn(tx, sent);
        if (!changes) return;
        await applyChanges(tx, changes);
        await kept.setIn(tx, 'cursor', changes.cursor);
        await kept.setIn(tx, 'user', changes.user);
      });
    }
    if (!changes?.more) await kept.set('syncedAt', new Date().toISOString());
    return changes?.more ?? false;
  }
}
