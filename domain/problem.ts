import type { z } from 'zod';

/** Why an input or an action is refused. Each code has its wording in the locales. */
export interface Problem<Code extends string = string> {
  code: Code;
  params?: Record<string, string | number>;
}

export function problem<const Code extends string>(code: Code, params?: Problem['params']): Problem<Code> {
  return { code, params };
}

/** Reports a problem from inside a schema, for the reader's error map to put into words. */
export function flag(context: z.RefinementCtx, found: Problem, path: PropertyKey[] = []): void {
  context.addIssue({ code: 'custom', path, params: { problem: found } });
}
