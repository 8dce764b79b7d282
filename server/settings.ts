import { resolve } from 'node:path';
import { z } from 'zod';

const wholeNumber = (min: number, max: number): z.ZodCoercedNumber =>
  z.coerce
    .number({ error: `must be a whole number from ${min} to ${max}` })
    .int()
    .min(min)
    .max(max);

export const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  TOKEN_SECRET: z.string().min(32, 'must have 32 characters or more'),
  MEDIA_DIR: z.string().transform((path) => resolve(path)),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must hold an e-mail address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(3000),
  COMPANY_NAME: z.string().default('Saoek'),
  TRUSTED_PROXIES: z.string().default('loopback'),
  DATABASE_CONNECTIONS: wholeNumber(2, 200).default(10),
  ACCESS_TOKEN_SECONDS: wholeNumber(1, 86_400).default(900),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Reads settings from the environment, or throws one line that names the first that is wrong. */
export function readSettings<T>(schema: z.ZodType<T>, environment: NodeJS.Dict<string>): T {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const name = String(path[0]);
  throw new Error(`${name} ${name in given ? message : 'is not set'}`);
}

/** For a start-up step's `catch`: names the setting behind the failure. */
export function blame(setting: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    throw new Error(`${setting} does not work: ${error.message || error.code}`, { cause: error });
  };
}
