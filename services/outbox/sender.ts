import { answerOf, failureOf } from '../api/errors';
import { Retries } from '../retries';
import { Store } from '../store';
import { subjectsOf, type Command } from './commands';
import type { OutboxItem, OutboxRefusal } from './outbox';
import { FileGoneError, transmit, type Line } from './transmit';

/** How many items of each sort go at once. Lanes keep a slow upload from holding back anything lighter. */
const lanes = { plain: 1, photos: 2, document: 2 };
type Lane = keyof typeof lanes;

const laneOf = (command: Command): Lane =>
  command.type === 'uploadDocument' ? 'document' : command.photos?.length ? 'photos' : 'plain';

function refusalIn(error: unknown): OutboxRefusal | null {
  if (error instanceof FileGoneError) return { code: 'file_gone' };
  if (failureOf(error) !== 'refused') return null;
  const { body, status } = answerOf(error);
  if (!body) return { code: status === 413 ? 'request_too_large' : 'refused_on_the_way' };
  return { code: body.code, message: Object.values(body.fields ?? {}).at(0) ?? body.message };
}

/** Sends the outbox's items for as long as there are any. */
export class Sender {
  /** For each item under way, how much of its present file has gone. */
  readonly progress = new Store<Record<string, number | undefined>>({});
  /** The latest refusal by the server, for the app to announce. */
  readonly refused = new Store<(OutboxRefusal & { command: Command }) | null>(null);
  private readonly line: Line;
  private readonly onSent: () => void;
  private readonly running = new Map<string, { lane: Lane; controller: AbortController }>();
  private readonly retries = new Retries(() => this.pump());
  private stopped = false;

  constructor(line: Line, onSent: () => void) {
    this.line = line;
    this.onSent = onSent;
    line.outbox.items.subscribe(() => this.pump());
  }

  /** Tries at once whatever is sitting out a backoff. */
  hurry(): void {
    this.retries.hurry();
  }

  /** Stops an item, which stays as a draft. */
  async cancel(id: string): Promise<void> {
    await this.line.outbox.markRefused(id, { code: 'cancelled' });
    this.running.get(id)?.controller.abort();
    this.retries.forget(id);
  }

  stop(): void {
    this.stopped = true;
    this.retries.stop();
    this.running.forEach(({ controller }) => controller.abort());
  }

  private pump(): void {
    if (this.stopped) return;
    const taken = new Set<string>();
    for (const item of this.line.outbox.items.get()) {
      if (item.state !== 'queued') continue;
      const subjects = subjectsOf(item.command);
      const isNext = !subjects.some((subject) => taken.has(subject));
      subjects.forEach((subject) => taken.add(subject));
      const lane = laneOf(item.command);
      const hasRoom = [...this.running.values()].filter((other) => other.lane === lane).length < lanes[lane];
      if (isNext && hasRoom && !this.running.has(item.id) && !this.retries.isWaiting(item.id))
        void this.run(item, lane);
    }
  }

  private async run(item: OutboxItem, lane: Lane): Promise<void> {
    const controller = new AbortController();
    this.running.set(item.id, { lane, controller });
    try {
      await this.deliver(item, controller.signal);
      this.retries.forget(item.id);
    } catch (error) {
      if (!controller.signal.aborted) this.retries.later(item.id, answerOf(error).retryAfterMs);
    }
    this.report(item.id, undefined);
    this.running.delete(item.id);
    this.pump();
  }

  private async deliver(item: OutboxItem, signal: AbortSignal): Promise<void> {
    try {
      await transmit(this.line, item, signal, (fraction) => this.report(item.id, fraction));
      await this.line.outbox.markSent(item.id);
    } catch (error) {
      const refusal = refusalIn(error);
      if (!refusal) throw error;
      await this.line.outbox.markRefused(item.id, refusal);
      this.refused.set({ ...refusal, command: item.command });
    }
    this.onSent();
  }

  private report(id: string, fraction: number | undefined): void {
    if (this.running.has(id)) this.progress.set({ ...this.progress.get(), [id]: fraction });
  }
}
