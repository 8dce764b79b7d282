import { selectionAsync } from 'expo-haptics';
import { whyNotReady, whyNotStart } from '@/domain/stageRules';
import { tickInput, type ChecklistItem, type Stage, type TickInput } from '@/domain/stages';
import type { PhotoCategory } from '@/domain/photos';
import type { KnownProblem } from '@/locales/problems';
import type { DraftForm } from './forms/useDraftForm';
import type { QueuedPhoto } from './forms/usePhotoPicker';
import { useQueuedForm, withPhotoIds } from './forms/useQueuedForm';
import { useQueue } from './useQueue';
import { useRecord, useRecords } from './useRecords';

/** The team's next step on a stage that is pending, in progress or in rework, and what stands in its way. */
export function useNextStep(stage: Stage): { obstacle: KnownProblem | null; take: () => void } | undefined {
  const { id: targetId, projectId } = stage;
  const queue = useQueue();
  const project = useRecord('project', projectId);
  const stages = useRecords('stage', { projectId });
  const issues = useRecords('issue', { parentId: targetId });
  if (!project || !stages || !issues) return undefined;
  const starting = stage.status === 'pending';
  return {
    obstacle: starting ? whyNotStart(stage, stages, project) : whyNotReady(stage, issues),
    take: () => queue({ type: starting ? 'startStage' : 'markReady', projectId, targetId }),
  };
}

export function useTick({ id: targetId, projectId }: Stage, item: ChecklistItem): () => void {
  const queue = useQueue();
  return () => {
    selectionAsync().catch(() => undefined);
    queue({ type: 'tickItem', projectId, targetId, itemId: item.id, body: { done: !item.done, photoIds: [] } });
  };
}

interface EvidenceValues {
  done: boolean;
  photos: QueuedPhoto[];
  category: PhotoCategory;
}

export function useEvidenceForm(
  { id: targetId, projectId }: Stage,
  itemId: string,
  likely: PhotoCategory,
): DraftForm<EvidenceValues> {
  return useQueuedForm<EvidenceValues, TickInput>({
    draftKey: `evidence:${itemId}`,
    schema: tickInput,
    initial: { done: true, photos: [], category: likely },
    toInput: withPhotoIds,
    commands: (body, { photos, category }) => [
      { type: 'tickItem', projectId, targetId, itemId, body, photos, photoCategory: category },
    ],
  });
}
