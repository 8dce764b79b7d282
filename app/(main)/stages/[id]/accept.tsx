import type { ReactNode } from 'react';
import { AcceptForm } from '@/components/inspections/AcceptForm';
import { RecordScreen } from '@/components/projects/RecordScreen';

export default function Accept(): ReactNode {
  return (
    <RecordScreen kind="stage" title="inspections.acceptHeading">
      {(stage) => <AcceptForm stage={stage} />}
    </RecordScreen>
  );
}
