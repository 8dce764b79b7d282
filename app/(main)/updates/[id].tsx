import type { ReactNode } from 'react';
import { RecordScreen } from '@/components/projects/RecordScreen';
import { UpdateDetail } from '@/components/updates/UpdateDetail';

export default function Update(): ReactNode {
  return (
    <RecordScreen kind="update" title="updates.heading">
      {(update) => <UpdateDetail update={update} />}
    </RecordScreen>
  );
}
