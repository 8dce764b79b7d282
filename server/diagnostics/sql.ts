import type { Diagnostic } from '@/domain/diagnostics';
import type { Db } from '../db/database';

export const databaseAnswers = (db: Db): Promise<boolean> =>
  db.run('select').then(
    () => true,
    () => false,
  );

export async function insertDiagnostic(db: Db, report: Diagnostic): Promise<void> {
  await db.run('insert into diagnostics (report) values ($1)', report);
}
