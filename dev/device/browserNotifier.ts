import { toast } from 'sonner-native';
import type { Target } from '@/domain/notifications';
import type { Notifier, Permission, Reminder } from '@/services/device/ports';

const CHECK_MS = 1000;
const SHOWN_MS = 30_000;

const scheduled = (): Reminder[] => JSON.parse(localStorage.getItem('reminders') ?? '[]');
const store = (reminders: Reminder[]): void => localStorage.setItem('reminders', JSON.stringify(reminders));

/** To see a refused permission, set `notifications` to `denied` in the browser's local storage. */
const permission = async (): Promise<Permission> =>
  localStorage.getItem('notifications') === 'denied' ? 'denied' : 'granted';

/** Keeps reminders in local storage, and shows each as a toast when its time comes. */
export function browserNotifier(): Notifier {
  const openers = new Set<(target: Target) => void>();
  const cancel = (id: string): void => store(scheduled().filter((reminder) => reminder.id !== id));

  setInterval(() => {
    for (const reminder of scheduled().filter(({ at }) => new Date(at) <= new Date())) {
      cancel(reminder.id);
      const onPress = (): void => openers.forEach((open) => open(reminder));
      toast(reminder.title, { description: reminder.body, duration: SHOWN_MS, closeButton: true, onPress });
    }
  }, CHECK_MS);

  return {
    permission,
    askPermission: permission,
    openSettings: async () => localStorage.removeItem('notifications'),
    nameChannel: async () => undefined,
    scheduledIds: async () => scheduled().map(({ id }) => id),
    schedule: async (reminder) => store([...scheduled(), reminder]),
    cancel: async (id) => cancel(id),
    clear: async () => store([]),
    onOpen(handler) {
      openers.add(handler);
      return () => openers.delete(handler);
    },
  };
}
