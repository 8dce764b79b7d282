import { backoffMs } from './timing';

const LONGEST_WAIT_MS = 120_000;

/** Which failed transfers are sitting out their backoff. Timers, not times, so a wrong clock cannot hold one up. */
export class Retries {
  private readonly failures = new Map<string, number>();
  private readonly waits = new Map<string, { timer: ReturnType<typeof setTimeout>; askedByServer: boolean }>();
  private readonly onDue: () => void;

  constructor(onDue: () => void) {
    this.onDue = onDue;
  }

  isWaiting(id: string): boolean {
    return this.waits.has(id);
  }

  later(id: string, retryAfterMs = 0): void {
    const failures = (this.failures.get(id) ?? 0) + 1;
    this.failures.set(id, failures);
    const due = (): void => {
      this.waits.delete(id);
      this.onDue();
    };
    const timer = setTimeout(due, Math.max(retryAfterMs, backoffMs(failures, LONGEST_WAIT_MS)));
    this.waits.set(id, { timer, askedByServer: retryAfterMs > 0 });
  }

  forget(id: string): void {
    this.endWait(id);
    this.failures.delete(id);
  }

  /** Ends every wait but those that the server asked for with Retry-After. */
  hurry(): void {
    this.waits.forEach(({ askedByServer }, id) => askedByServer || this.endWait(id));
    this.onDue();
  }

  stop(): void {
    this.waits.forEach((_, id) => this.endWait(id));
  }

  private endWait(id: string): void {
    clearTimeout(this.waits.get(id)?.timer);
    this.waits.delete(id);
  }
}
