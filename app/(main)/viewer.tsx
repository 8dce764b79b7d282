import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Viewer } from '@/components/photos/Viewer';
import { useRecords } from '@/hooks/useRecords';

/** Shows the photos that `ids` lists, in that order, or a project's, newest first. */
export default function PhotoViewer(): ReactNode {
  const { start, projectId, category, ...params } = useLocalSearchParams<{
    start: string;
    ids?: string;
    projectId?: string;
    category?: string;
  }>();
  const ids = params.ids?.split(',');
  const photos = useRecords('photo', { ids, projectId, category });
  if (!photos) return null;
  return <Viewer found={ids?.flatMap((id) => photos.filter((photo) => photo.id === id)) ?? photos} startId={start} />;
}
