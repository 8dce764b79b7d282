import type { ReactNode } from 'react';
import { UploadForm } from '@/components/documents/DocumentForms';
import { RecordScreen } from '@/components/projects/RecordScreen';

export default function NewDocument(): ReactNode {
  return (
    <RecordScreen kind="project" title="documents.new">
      {(project) => <UploadForm projectId={project.id} />}
    </RecordScreen>
  );
}
