import type { ReactNode } from 'react';
import { DocumentDetail } from '@/components/documents/DocumentDetail';
import { RecordScreen } from '@/components/projects/RecordScreen';

export default function Document(): ReactNode {
  return (
    <RecordScreen kind="document" title="documents.heading">
      {(document) => <DocumentDetail document={document} />}
    </RecordScreen>
  );
}
