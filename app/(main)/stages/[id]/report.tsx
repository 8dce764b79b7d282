import type { ReactNode } from 'react';
import { ReportForm } from '@/components/inspections/ReportForm';
import { RecordScreen } from '@/components/projects/RecordScreen';

export default function Report(): ReactNode {
  return (
    <RecordScreen kind="stage" title="inspections.report">
      {(stage) => <ReportForm stage={stage} />}
    </RecordScreen>
  );
}
