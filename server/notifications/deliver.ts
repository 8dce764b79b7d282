import type { Locale } from '@/domain/accounts';
import type { Target } from '@/domain/notifications';
import { translators, type Translate } from '@/locales';
import { linkTo } from '@/utils/links';
import type { Db } from '../db/database';
import { queue, type Jobs } from '../jobs/queue';
import type { Service } from '../service';
import { bumpInboxes, insertNotifications } from './sql';

export interface Notice extends Target {
  userIds: string[];
  projectId: string | null;
  /** A closed app hears no push without a vendor, so what needs action also goes by e-mail. */
  byMail?: boolean;
  words: (t: Translate, locale: Locale) => { title: string; body: string };
}

/** Stores notices in each reader's language, and queues their pushes and mail. Answers with the readers' ids. */
export async function deliver(db: Db, service: Service, notices: Notice[]): Promise<string[]> {
  const userIds = notices.flatMap((notice) => notice.userIds);
  if (!userIds.length) return [];
  const readers = new Map((await bumpInboxes(db, userIds)).map((reader) => [reader.id, reader]));
  const createdAt = service.now().toISOString();
  const rows: Parameters<typeof insertNotifications>[1] = [];
  const pushes: Jobs['push'][] = [];
  const mails: Jobs['mail'][] = [];

  for (const { kind, targetId, projectId, ...notice } of notices) {
    for (const userId of notice.userIds) {
      const reader = readers.get(userId);
      if (!reader?.active) continue;
      const t = translators[reader.locale];
      const message = { kind, targetId, ...notice.words(t, reader.locale) };
      rows.push({ ...message, userId, projectId, createdAt, revision: reader.revision });
      if (reader.mutedKinds.includes(kind)) continue;
      if (service.push) pushes.push(...reader.pushTokens.map((token) => ({ token, message })));
      if (notice.byMail && reader.email) {
        const letter = {
          ...message,
          name: reader.displayName,
          link: linkTo(message),
          company: service.settings.COMPANY_NAME,
        };
        mails.push({ to: reader.email, subject: message.title, text: t('notices.mail', letter) });
      }
    }
  }

  await insertNotifications(db, rows);
  await queue(db, 'push', pushes);
  await queue(db, 'mail', mails);
  return [...readers.keys()];
}
