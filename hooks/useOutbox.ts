import { useEffect } from 'react';
import { toast } from 'sonner-native';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { ProblemCode } from '@/locales/problems';
import type { Command } from '@/services/outbox/commands';
import { isUnsent, type OutboxItem, type OutboxRefusal } from '@/services/outbox/outbox';
import { useAttempt } from './useFailure';
import { useStore, useStorePart } from './useStore';
import { useOnline } from './useSync';
import { useText, type Wording } from './useText';

export type { Command, OutboxItem };

export const refusalText = ({ code, message }: OutboxRefusal, { problem }: Wording): string =>
  message ?? problem({ code: code as ProblemCode });

export const useUnsent = (): OutboxItem[] => useStore(useWorkspace().outbox.items).filter(isUnsent);

export function useUnsentActions(id: string): Record<'cancel' | 'retry' | 'discard', () => void> {
  const { outbox, sender } = useWorkspace();
  const attempt = useAttempt();
  return {
    cancel: () => attempt(sender.cancel(id)),
    retry: () => attempt(outbox.requeue(id)),
    discard: () => attempt(outbox.discard(id)),
  };
}

/** "Pending", or how far an item's files have got. */
export function usePendingText(id: string): string {
  const { outbox, sender } = useWorkspace();
  const { t } = useText();
  const online = useOnline();
  const item = useStorePart(outbox.items, (items) => items.find((each) => each.id === id));
  const fraction = useStorePart(sender.progress, (progress) => progress[id]);
  if (!item || !online || fraction === undefined) return t('outbox.pending');
  const total = item.command.photos?.length;
  const progress = total ? `${Math.min(item.uploaded + 1, total)}/${total}` : `${Math.floor(fraction * 100)}%`;
  return t('outbox.uploading', { progress });
}

/** Shows the server's message when it refuses a queued write. */
export function useRefusalToasts(): void {
  const { refused } = useWorkspace().sender;
  const wording = useText();
  useEffect(
    () =>
      refused.subscribe(() => {
        const refusal = refused.get();
        if (refusal) toast.error(refusalText(refusal, wording));
      }),
    [refused, wording],
  );
}
