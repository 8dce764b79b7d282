import type { ReactNode } from 'react';
import { PhotosByDay } from '@/components/photos/PhotosByDay';
import { RecordScreen } from '@/components/projects/RecordScreen';

export default function StageAlbum(): ReactNode {
  return (
    <RecordScreen kind="stage" title="projects.section.photo">
      {({ id }) => <PhotosByDay parentId={id} />}
    </RecordScreen>
  );
}
