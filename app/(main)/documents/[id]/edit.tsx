import type { ReactNode } from 'react';
import { DocumentForm } from '@/components/documents/DocumentForms';
import { RecordScreen } from '@/components/projects/RecordScreen';

export default function EditDocument(): ReactNode {
  return (
    <RecordScreen kind="document" title="documents.edit">
      {(document) => <DocumentForm document={document} />}
    </RecordScreen>
  );
}
