import type { LocalDatabase, Transaction } from '../cache/database';
import type { Kept } from '../cache/kept';
import { clearPreviews } from '../cache/records';
import { Store } from '../store';
import type { Attachments } from './attachments';
import type { Command } from './commands';
import { showPreview } from './previews';

/** Why an item did not go: the server's code and message or, for the device's own reasons, a code alone. */
export interface OutboxRefusal {
  code: string;
  message?: string;
}

export interface OutboxItem {
  /** Also the idempotency key of every try, and the key of the draft that it was made from. */
  id: string;
  command: Command;
  /** A `sent` item stays on show until a sync has brought its record. A `refused` one stays until the user deals with it. */
  state: 'queued' | 'sent' | 'refused';
  /** How many of its photos the server has. */
  uploaded: number;
  refusal: OutboxRefusal | null;
  queuedAt: string;
}

type Row = Omit<OutboxItem, 'command' | 'refusal'> & { command: string; refusal: string | null };

interface Parts {
  db: LocalDatabase;
  kept: Kept;
  attachments: Attachments;
  newId: () => string;
}

/** The stored queue of writes. Every change to the cache passes through it, so that its previews stay on top. */
export class Outbox {
  /** Set anew after every change to the cache. */
  readonly items = new Store<OutboxItem[]>([]);
  private readonly parts: Parts;

  constructor(parts: Parts) {
    this.parts = parts;
  }

  /** Runs `work` on the synced records, then draws the previews again, all in one transaction. */
  change(work: (tx: Transaction) => Promise<unknown>): Promise<void> {
    return this.parts.db.write(async (tx) => {
      await clearPreviews(tx);
      await work(tx);
      const rows = await tx.all<Row>(
        'select id, command, state, uploaded, refusal, queued_at as queuedAt from outbox order by position',
      );
      const items = rows.map((row) => ({
        ...row,
        command: JSON.parse(row.command),
        refusal: JSON.parse(row.refusal ?? 'null'),
      }));
      const user = this.parts.kept.get('user');
      for (const item of items) if (user && item.state !== 'refused') await showPreview(tx, item, user);
      tx.afterCommit(() => this.items.set(items));
    });
  }

  /**
   * Queues commands. If they are `editable`, the form's draft goes with them, to come back if they are refused. If that
   * draft was itself a refused item's, they take the item's place in the queue, ahead of whatever depends on it. A refused
   * item also goes when the user does the same thing again.
   */
  add(commands: Command[], draftKey?: string, editable = commands.length === 1): Promise<void> {
    const { kept, newId } = this.parts;
    return this.change(async (tx) => {
      const draft = draftKey && editable ? kept.get(`draft:${draftKey}`) : undefined;
      const vacated = await tx.all<{ position: number }>('select position from outbox where id = ?', draftKey ?? '');
      const redone = this.items
        .get()
        .filter(
          (item) =>
            item.state === 'refused' &&
            commands.some((command) => JSON.stringify(command) === JSON.stringify(item.command)),
        );
      await this.removeIn(tx, [...(draftKey ? [draftKey] : []), ...redone.map(({ id }) => id)]);
      for (const command of commands) {
        const id = newId();
        await tx.run(
          'insert into outbox (position, id, command, queued_at) values (?, ?, ?, ?)',
          vacated.pop()?.position ?? null,
          id,
          JSON.stringify(command),
          new Date().toISOString(),
        );
        if (draft) await kept.setIn(tx, `draft:${id}`, draft);
      }
    });
  }

  async removeIn(tx: Transaction, ids: string[]): Promise<void> {
    const { kept, attachments } = this.parts;
    const leaving = this.items.get().filter(({ id }) => ids.includes(id));
    for (const id of ids) {
      await tx.run('delete from outbox where id = ?', id);
      await kept.setIn(tx, `draft:${id}`, undefined);
    }
    if (leaving.length) tx.afterCommit(() => void attachments.release(leaving.map(({ command }) => command)));
  }

  discard(id: string): Promise<void> {
    return this.change((tx) => this.removeIn(tx, [id]));
  }

  markUploaded(id: string, uploaded: number): Promise<void> {
    return this.change((tx) => tx.run('update outbox set uploaded = ? where id = ?', uploaded, id));
  }

  markSent(id: string): Promise<void> {
    return this.change((tx) => tx.run(`update outbox set state = 'sent', refusal = null where id = ?`, id));
  }

  markRefused(id: string, refusal: OutboxRefusal): Promise<void> {
    const sql = `update outbox set state = 'refused', refusal = ? where id = ? and state = 'queued'`;
    return this.change((tx) => tx.run(sql, JSON.stringify(refusal), id));
  }

  /** Tries a refused item again as it is, under the same idempotency key. */
  requeue(id: string): Promise<void> {
    return this.change((tx) =>
      tx.run(`update outbox set state = 'queued', refusal = null where id = ? and state = 'refused'`, id),
    );
  }
}

/** What the user would miss if it were lost. */
export const isUnsent = ({ state, command }: OutboxItem): boolean => state !== 'sent' && command.type !== 'markRead';
