import type { User } from '@/domain/accounts';
import { reminderTimes } from '@/domain/appointmentRules';
import type { Appointment } from '@/domain/appointments';
import { translators } from '@/locales';
import { formatInstant } from '@/utils/dates';
import type { Reader } from './cache/database';
import type { Kept } from './cache/kept';
import { listRecords } from './cache/records';
import type { Notifier, Reminder } from './device/ports';
import { Store } from './store';
import { takingTurns } from './timing';

/** iOS keeps 64 and drops the rest. Later ones are added as earlier ones pass. */
const MOST_SCHEDULED = 60;

function remindersFor(appointments: Appointment[], { role, locale, mutedKinds }: User): Reminder[] {
  // An admin holds a project only to look at it, and is not expected at its appointments.
  if (role === 'admin' || mutedKinds.includes('appointment')) return [];
  const t = translators[locale];
  return appointments
    .flatMap(({ id: targetId, type, place, ...appointment }) =>
      reminderTimes(appointment, new Date()).map((at) => {
        // The text gives the time itself, so it is still true if the system shows it late.
        const title = t('notices.reminder', { type: t(`appointments.type.${type}`) });
        const body = t('notices.appointmentAt', { at: formatInstant(appointment.startAt, locale), place });
        return { id: `${targetId} ${at.getTime()} ${body}`, kind: 'appointment' as const, targetId, at, title, body };
      }),
    )
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MOST_SCHEDULED);
}

export interface Reminders {
  /** True while there are reminders to give and the system will not show them. */
  blocked: Store<boolean>;
  /** Makes the device's scheduled reminders match the cached appointments. */
  reconcile(): Promise<void>;
  /** Resolves when no more reminders can be added. */
  stop(): Promise<void>;
}

export function createReminders(notifier: Notifier, db: Reader, kept: Kept, user: Store<User>): Reminders {
  const blocked = new Store(false);
  const inTurn = takingTurns();
  let stopped = false;
  let scheduling: Promise<void> | undefined;

  /** Asks once, when there is first something to be reminded of. */
  async function allowed(): Promise<boolean> {
    await notifier.nameChannel(translators[user.get().locale]('appointments.reminders'));
    const permission = await notifier.permission();
    if (permission !== 'undetermined' || kept.get('askedForReminders')) return permission === 'granted';
    await kept.set('askedForReminders', true);
    return (await notifier.askPermission()) === 'granted';
  }

  async function reconcile(): Promise<void> {
    const wanted = remindersFor(await listRecords(db, 'appointment'), user.get());
    blocked.set(wanted.length > 0 && !(await allowed()));
    const scheduled = await notifier.scheduledIds();
    for (const id of scheduled)
      if (!stopped && !wanted.some((reminder) => reminder.id === id)) await notifier.cancel(id);
    for (const reminder of blocked.get() ? [] : wanted) {
      if (stopped || scheduled.includes(reminder.id) || reminder.at <= new Date()) continue;
      scheduling = notifier.schedule(reminder);
      await scheduling;
    }
  }

  async function stop(): Promise<void> {
    stopped = true;
    await Promise.allSettled([scheduling]);
  }

  return { blocked, reconcile: () => inTurn(reconcile), stop };
}
