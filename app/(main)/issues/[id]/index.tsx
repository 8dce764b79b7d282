import type { ReactNode } from 'react';
import { IssueDetail } from '@/components/issues/IssueDetail';
import { RecordScreen } from '@/components/projects/RecordScreen';

export default function Issue(): ReactNode {
  return (
    <RecordScreen kind="issue" title="issues.heading">
      {(issue) => <IssueDetail issue={issue} />}
    </RecordScreen>
  );
}
