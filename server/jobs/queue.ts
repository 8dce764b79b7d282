import type { PushMessage } from '@/domain/notifications';
import type { Db } from '../db/database';
import type { Mail } from '../messaging/gateways';

export interface Jobs {
  mail: Mail;
  push: { token: string; message: PushMessage };
  resetCode: { accountId: string };
  certificate: { inspectionId: string };
  surveyClock: { surveyId: string };
  sweepMedia: { folder: string };
}

/** Queues jobs inside a write's own transaction, so that they exist exactly when the write does. */
export async function queue<Name extends keyof Jobs>(
  db: Db,
  name: Name,
  payloads: Jobs[Name][],
  runAt?: string,
): Promise<void> {
  if (!payloads.length) return;
  await db.run(
    'select graphile_worker.add_job($1, payload, run_at => $3) from json_array_elements($2) payload',
    name,
    JSON.stringify(payloads),
    runAt,
  );
}
