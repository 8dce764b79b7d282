import type { ReactNode } from 'react';
import { UploadForm } from '@/components/documents/DocumentForms';
import { RecordScreen } from '@/components/projects/RecordScreen';

export default function ReplaceDocument(): ReactNode {
  return (
    <RecordScreen kind="document" title="documents.replace">
      {(document) => <UploadForm projectId={document.projectId} replaces={document} />}
    </RecordScreen>
  );
}
