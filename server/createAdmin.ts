import { parseArgs } from 'node:util';
import pino from 'pino';
import { newUser } from '@/domain/accounts';
import { problemText } from '@/locales/problems';
import { createAccount } from './accounts/accounts';
import { temporaryPassword } from './auth/passwords';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { refusalFor } from './http/errors';
import { parse } from './http/input';
import { blame, readSettings, settingsSchema } from './settings';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { email: { type: 'string' }, name: { type: 'string' }, locale: { type: 'string' } },
  });
  if (!values.email || !values.name)
    throw new Error('Usage: create-admin --email ADDRESS --name NAME [--locale th|en]');
  const input = parse(newUser, { ...values, role: 'admin', displayName: values.name }, 'en');
  const { DATABASE_URL } = readSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  const log = pino({ level: 'silent' });
  const db = openDatabase(DATABASE_URL, 2, log);
  await migrate(db, log).catch(blame('DATABASE_URL'));
  const { password, hash } = await temporaryPassword();
  const admin = await createAccount(db, input, hash, new Date().toISOString());
  await db.pool.end();
  process.stdout.write(`Created ${admin.email}. Sign in with this temporary password:\n${password}\n`);
}

main().catch((error: Error) => {
  const refusal = refusalFor(error);
  process.stderr.write(`${refusal ? problemText(refusal.problem, 'en') : error.message}\n`);
  process.exit(1);
});
