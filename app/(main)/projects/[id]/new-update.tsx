import type { ReactNode } from 'react';
import { RecordScreen } from '@/components/projects/RecordScreen';
import { UpdateForm } from '@/components/updates/UpdateForm';

export default function NewUpdate(): ReactNode {
  return (
    <RecordScreen kind="project" title="updates.new">
      {(project) => <UpdateForm project={project} />}
    </RecordScreen>
  );
}
