import { useLinkingURL } from 'expo-linking';
import { router, useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { toast } from 'sonner-native';
import { usePorts } from '@/contexts/PortsContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { MAX_READ_AT_ONCE, type PushMessage, type Target } from '@/domain/notifications';
import { listRecords } from '@/services/cache/records';
import { pathTo, targetOf } from '@/utils/links';
import { useAttempt } from './useFailure';
import { useCounts } from './useRecords';
import { useStore } from './useStore';

/** Each push takes the last one's place, so that a run of them does not fill the screen. The inbox has them all. */
const PUSH_TOAST = 'push';

/** How many notices are unread: all, or those about one record. */
export const useUnread = (targetId?: string): number => useCounts('notification', { parentId: targetId })?.unread ?? 0;

/** Marks as read the notices about a record or, given none, all of them. */
export function useMarkRead(): (targetId?: string) => void {
  const { db, outbox } = useWorkspace();
  const attempt = useAttempt();
  async function mark(parentId?: string): Promise<void> {
    const unread = (await listRecords(db, 'notification', { parentId, category: 'unread' })).map(({ id }) => id);
    while (unread.length) {
      await outbox.add([{ type: 'markRead', targetId: 'inbox', body: { ids: unread.splice(0, MAX_READ_AT_ONCE) } }]);
    }
  }
  return (targetId) => attempt(mark(targetId));
}

/** Looking at a record reads the notices about it. */
export function useSeen(targetId: string): void {
  const markRead = useEffectEvent(useMarkRead());
  const unread = useUnread(targetId);
  const focused = useIsFocused();
  useEffect(() => {
    if (unread && focused) markRead(targetId);
  }, [unread, focused, targetId]);
}

/** Opens the record that a push, a reminder or a link names. Until someone is signed in, it is held. */
export function useOpenedNotices(signedIn: boolean): void {
  const { push, notifier } = usePorts().device;
  const showing = usePathname();
  const url = useLinkingURL();
  const held = useRef<Target>(undefined);

  const open = useEffectEvent((target: Target) => {
    if (signedIn) router.push(pathTo(target));
    else held.current = target;
  });
  const announce = useEffectEvent((message: PushMessage) => {
    const onPress = (): void => {
      toast.dismiss(PUSH_TOAST);
      open(message);
    };
    if (pathTo(message) !== showing) toast(message.title, { id: PUSH_TOAST, description: message.body, onPress });
  });
  useEffect(() => {
    const watching = [
      notifier.onOpen((target) => open(target)),
      push?.onOpen((target) => open(target)),
      push?.onReceive((message) => announce(message)),
    ];
    return () => watching.forEach((stop) => stop?.());
  }, [notifier, push]);

  // With someone signed in, the router follows a link by itself.
  const holdLink = useEffectEvent((link: string) => {
    if (!signedIn) held.current = targetOf(link) ?? held.current;
  });
  useEffect(() => holdLink(url ?? ''), [url]);

  useEffect(() => {
    if (!signedIn || !held.current) return;
    router.push(pathTo(held.current), { withAnchor: true });
    held.current = undefined;
  }, [signedIn]);
}

/** `blocked` is true while there are reminders to give and the system will not show them. */
export function useReminderPermission(): { blocked: boolean; openSettings: () => void } {
  const { notifier } = usePorts().device;
  const attempt = useAttempt();
  return { blocked: useStore(useWorkspace().reminders.blocked), openSettings: () => attempt(notifier.openSettings()) };
}
