import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { IssueMoveForm } from '@/components/issues/IssueForms';
import { RecordScreen } from '@/components/projects/RecordScreen';

export default function MoveIssue(): ReactNode {
  const { to } = useLocalSearchParams<{ to: 'resolved' | 'open' }>();
  return (
    <RecordScreen kind="issue" title={`issues.move.${to}`}>
      {(issue) => <IssueMoveForm issue={issue} to={to} />}
    </RecordScreen>
  );
}
