import type { User } from '@/domain/accounts';
import { Store } from '../store';
import type { LocalDatabase, Transaction } from './database';

/**
 * - `wanted`: asked for, and fetched as soon as it can be.
 * - `stored`: checked, and on the device under `fileName`.
 * - `gone`: was stored, but the file has disappeared.
 * - `declined`: removed or cancelled by the user, so "keep all offline" leaves it alone.
 */
export type DownloadMark = { state: 'wanted' | 'gone' | 'declined' } | { state: 'stored'; fileName: string };

export interface KeptValues {
  user?: User;
  cursor?: string;
  /** When the device last knew that it was up to date. */
  syncedAt?: string;
  /** The projects that an admin has opened, the latest first. */
  openedProjects?: string[];
  offlineProjects?: string[];
  useMobileData?: boolean;
  downloads?: Record<string, DownloadMark | undefined>;
  pushToken?: string;
  askedForReminders?: boolean;
  /** The photo field whose picker is open, in case Android ends the app meanwhile. */
  picking?: string;
  [draft: `draft:${string}`]: unknown;
}

/** Small values, held in memory so that screens read them at once, and written through to SQLite. */
export class Kept {
  readonly values: Store<KeptValues>;
  private readonly db: LocalDatabase;

  private constructor(db: LocalDatabase, values: KeptValues) {
    this.db = db;
    this.values = new Store(values);
  }

  static async load(db: LocalDatabase): Promise<Kept> {
    const rows = await db.all<{ key: string; value: string }>('select key, value from kept');
    return new Kept(db, Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])));
  }

  get<K extends keyof KeptValues>(key: K): KeptValues[K] {
    return this.values.get()[key];
  }

  /** Takes effect at once. Undefined removes the value. */
  set<K extends keyof KeptValues>(key: K, value: KeptValues[K]): Promise<void> {
    this.remember(key, value);
    return this.db.write((tx) => store(tx, key, this.get(key)));
  }

  /** Takes effect if the transaction commits. */
  async setIn<K extends keyof KeptValues>(tx: Transaction, key: K, value: KeptValues[K]): Promise<void> {
    await store(tx, key, value);
    tx.afterCommit(() => this.remember(key, value));
  }

  private remember(key: string, value: unknown): void {
    this.values.set({ ...this.values.get(), [key]: value });
  }
}

async function store(tx: Transaction, key: string, value: unknown): Promise<void> {
  if (value === undefined) await tx.run('delete from kept where key = ?', key);
  else await tx.run('insert or replace into kept (key, value) values (?, ?)', key, JSON.stringify(value));
}
