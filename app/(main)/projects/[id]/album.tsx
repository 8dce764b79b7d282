import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PhotosByDay } from '@/components/photos/PhotosByDay';
import { RecordScreen } from '@/components/projects/RecordScreen';
import type { PhotoCategory } from '@/domain/photos';

export default function AlbumCategory(): ReactNode {
  const { category } = useLocalSearchParams<{ category: PhotoCategory }>();
  return (
    <RecordScreen kind="project" title={`photos.category.${category}`}>
      {({ id }) => <PhotosByDay projectId={id} category={category} />}
    </RecordScreen>
  );
}
