import type { PhotoCategory } from '@/domain/photos';
import type { Project } from '@/domain/projects';
import { newUpdate, type NewUpdate } from '@/domain/updates';
import type { DraftForm } from './forms/useDraftForm';
import type { QueuedPhoto } from './forms/usePhotoPicker';
import { useQueuedForm, withPhotoIds } from './forms/useQueuedForm';
import { useLikelyCategory } from './useLikelyCategory';
import { useRecords } from './useRecords';

export interface Filing {
  stageId: string | null;
  category: PhotoCategory;
}

type UpdateValues = Filing & { text: string; photos: QueuedPhoto[] };

/** Where a new update most likely belongs: the stage being built, and its kind of work. */
export function useLikelyFiling({ id: projectId, currentStage }: Project): Filing | undefined {
  const running = useRecords('stage', { projectId, category: 'in_progress' });
  const stage = running?.at(0) ?? currentStage;
  const category = useLikelyCategory(projectId, stage);
  return running && category && { stageId: stage?.id ?? null, category };
}

export function useUpdateForm(projectId: string, filing: Filing): DraftForm<UpdateValues> {
  return useQueuedForm<UpdateValues, NewUpdate>({
    draftKey: `update:${projectId}`,
    schema: newUpdate,
    initial: { ...filing, text: '', photos: [] },
    toInput: withPhotoIds,
    commands: (body, { photos, category }, newId) => [
      { type: 'postUpdate', projectId, targetId: newId(), body, photos, photoCategory: category },
    ],
  });
}
