import { photoCategory, type PhotoCategory } from '@/domain/photos';
import type { Stage } from '@/domain/stages';
import { translators } from '@/locales';
import { matchesSearch } from '@/utils/search';
import { useRecords } from './useRecords';

const RECENT_PHOTOS = 30;

const namedIn = (title: string): PhotoCategory | undefined =>
  photoCategory.options.find((each) =>
    Object.values(translators).some((t) => matchesSearch(title, t(`photos.category.${each}`))),
  );

/** The category of the team's last photos of this stage, else the one that its title names. */
export function useLikelyCategory(
  projectId: string,
  stage: Pick<Stage, 'id' | 'title'> | null,
): PhotoCategory | undefined {
  const photos = useRecords('photo', { projectId, limit: RECENT_PHOTOS });
  const ofStage = photos?.filter(({ stageId }) => stageId === (stage?.id ?? null)) ?? [];
  const last =
    ofStage.find(({ sourceType }) => sourceType === 'update') ??
    ofStage.find(({ sourceType }) => sourceType === 'checklist');
  return photos && (last?.category ?? namedIn(stage?.title ?? '') ?? 'other');
}
