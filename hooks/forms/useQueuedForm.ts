import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useLocalSearchParams } from 'expo-router';
import type { FieldValues } from 'react-hook-form';
import { usePorts } from '@/contexts/PortsContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { Command, QueuedPhoto } from '@/services/outbox/commands';
import { goBack } from '../navigation';
import { useDraftForm, type DraftForm, type DraftPlan } from './useDraftForm';

interface QueuedPlan<Values extends FieldValues, Input> extends Omit<DraftPlan<Values, Input>, 'save'> {
  commands: (input: Input, values: Values, newId: () => string) => Command[];
  /** False if the commands are of another form's kind, so that this form's draft could not edit them. */
  editable?: boolean;
  onQueued?: () => void;
}

export const feelSuccess = (): void => void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);

export function withPhotoIds<Values extends { photos: QueuedPhoto[] }>(
  values: Values,
): Values & { photoIds: string[] } {
  return { ...values, photoIds: values.photos.map(({ id }) => id) };
}

/** A form that saves into the outbox. With a `draft` in the route, it edits that refused item. */
export function useQueuedForm<Values extends FieldValues, Input>(plan: QueuedPlan<Values, Input>): DraftForm<Values> {
  const { outbox } = useWorkspace();
  const { newId } = usePorts().device;
  const draftKey = useLocalSearchParams<{ draft?: string }>().draft ?? plan.draftKey;
  return useDraftForm({
    ...plan,
    draftKey,
    async save(input, values) {
      await outbox.add(plan.commands(input, values, newId), draftKey, plan.editable);
      feelSuccess();
      (plan.onQueued ?? goBack)();
    },
  });
}
