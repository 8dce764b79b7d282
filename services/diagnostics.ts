import { z } from 'zod';
import { diagnostic, MAX_FRAMES, type Diagnostic } from '@/domain/diagnostics';
import type { Client } from './api/client';
import { answerOf, failureOf } from './api/errors';
import type { Device } from './device/ports';

const HELD_KEY = 'diagnostic';
const REPORTS_PER_RUN = 10;

/** Function names and positions only. An error's message can quote a user's text, so it is cut away first. */
function framesOf({ stack = '', message }: Error): string[] {
  const frames = stack
    .replace(message, '')
    .matchAll(/^\s+at (?:async )?(?:([A-Za-z_$.]{1,60}) \()?.*:(\d{1,7}):(\d{1,8})\)?$/gm);
  return Array.from(frames, ([, name = '', line, column]) => `${name}:${line}:${column}`).slice(0, MAX_FRAMES);
}

export interface Diagnostics {
  /** Resolves once the report is stored. It never rejects. */
  report(kind: Diagnostic['kind'], error: unknown): Promise<void>;
  /** Sends the report that a crash or a lost signal left behind. */
  flush(): Promise<void>;
}

/** Reports go to our own server without a token, so nothing ties them to a user. */
export function createDiagnostics({ secrets, about }: Device, client: Client): Diagnostics {
  const reported = new Set<string>();

  async function send(): Promise<void> {
    const held = await secrets.get(HELD_KEY);
    if (!held) return;
    await client.request({ method: 'POST', path: '/diagnostics', body: JSON.parse(held), answer: z.undefined() });
    await secrets.remove(HELD_KEY);
  }
  const flush = (): Promise<void> => send().catch(() => undefined);

  return {
    flush,
    async report(kind, error) {
      const { status } = answerOf(error);
      // Having no signal is an ordinary day on a site.
      if (failureOf(error) && !status) return;
      const known = error instanceof Error ? error : new Error();
      const errorName = diagnostic.shape.errorName.catch('Error').parse(known.name);
      const report = JSON.stringify({
        ...about,
        kind,
        errorName,
        status,
        frames: framesOf(known),
      } satisfies Diagnostic);
      if (reported.has(report) || reported.size >= REPORTS_PER_RUN) return;
      reported.add(report);
      await secrets.set(HELD_KEY, report).catch(() => undefined);
      void flush();
    },
  };
}
