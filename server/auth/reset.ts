import { RESET_CODE_DIGITS } from '@/domain/accounts';
import { translators } from '@/locales';
import { users } from '../accounts/sql';
import type { Service } from '../service';
import { randomText } from './passwords';
import { RESET_MINUTES, storeResetCode } from './sql';

/** A job, so that the code is never stored in the queue, and the request takes as long for an unknown account. */
export async function sendResetCode({ db, tokens, mailer, sms }: Service, accountId: string): Promise<void> {
  const user = (await users.where(db, 'active and (email = $1 or phone = $1)', accountId)).at(0);
  if (!user) return;
  const code = randomText('0123456789', RESET_CODE_DIGITS);
  const t = translators[user.locale];
  const text = t('notices.resetText', { code, minutes: RESET_MINUTES });
  const store = (): Promise<void> => storeResetCode(db, user.id, tokens.hashCode(user.id, code));
  if (sms && accountId === user.phone) {
    await store();
    await sms.send({ to: accountId, text });
  } else if (user.email) {
    await store();
    await mailer.send({ to: user.email, subject: t('notices.resetSubject'), text });
  }
}
