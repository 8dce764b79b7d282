import { useEffect } from 'react';
import { toast } from 'sonner-native';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { ProblemCode } from '@/locales/problems';
import { getRecord } from '@/services/cache/records';
import type { Command } from '@/services/outbox/commands';
import { isUnsent, type OutboxItem, type OutboxRefusal } from '@/services/outbox/outbox';
import { dotted } from '@/utils/lists';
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
  const {
    db,
    sender: { refused },
  } = useWorkspace();
  const wording = useText();
  useEffect(
    () =>
      refused.subscribe(async () => {
        const refusal = refused.get();
        if (!refusal) return;
        const { type, projectId = '' } = refusal.command;
        const house = await getRecord(db, 'project', projectId).catch(() => null);
        toast.error(refusalText(refusal, wording), {
          description: dotted(wording.t(`outbox.command.${type}`), house?.name),
        });
      }),
    [db, refused, wording],
  );
}
