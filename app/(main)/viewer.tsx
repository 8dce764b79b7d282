import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Viewer } from '@/components/photos/Viewer';
import { useRecordIds } from '@/hooks/useRecords';

/** Shows the photos that `ids` lists, in that order, or a project's or a stage's, newest first. */
export default function PhotoViewer(): ReactNode {
  const { start, projectId, parentId, category, ...params } = useLocalSearchParams<{
    start: string;
    ids?: string;
    projectId?: string;
    parentId?: string;
    category?: string;
  }>();
  const ids = params.ids?.split(',');
  const found = useRecordIds('photo', { ids, projectId, parentId, category });
  if (!found) return null;
  return <Viewer found={ids?.filter((id) => found.includes(id)) ?? found} startId={start} />;
}
