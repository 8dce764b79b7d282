import type { ReactNode } from 'react';
import { IssueForm } from '@/components/issues/IssueForms';
import { RecordScreen } from '@/components/projects/RecordScreen';

export default function NewIssue(): ReactNode {
  return (
    <RecordScreen kind="project" title="issues.new">
      {(project) => <IssueForm projectId={project.id} />}
    </RecordScreen>
  );
}
