import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { kindIcons } from '@/constants/looks';
import { issueStatus, type IssueStatus } from '@/domain/issues';
import { useCounts, usePagedRecords, type Local } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { dotted } from '@/utils/lists';
import { Card } from '../common/Card';
import { Chips, optionsOf } from '../common/Chips';
import { Column } from '../common/Layout';
import { List } from '../common/List';
import { EmptyState } from '../common/States';
import { Text } from '../common/Text';
import { IssuePills } from './IssuePills';

function IssueCard({ issue }: { issue: Local<'issue'> }): ReactNode {
  const { instant } = useText();
  return (
    <Card onPress={() => router.push(`/issues/${issue.id}`)}>
      <IssuePills issue={issue} />
      <Column gap="none">
        <Text bold numberOfLines={2}>
          {issue.title}
        </Text>
        <Text size="caption" muted>
          {dotted(issue.timeline[0].byName, instant(issue.createdAt))}
        </Text>
      </Column>
    </Card>
  );
}

export function IssueList({ projectId }: { projectId: string }): ReactNode {
  const { t } = useText();
  const [status, setStatus] = useState<IssueStatus>();
  const counts = useCounts('issue', { projectId }) ?? {};
  const present = issueStatus.options.filter((each) => counts[each] || each === status);
  const options = optionsOf([undefined, ...present], (each) =>
    each ? `${t(`issues.status.${each}`)} ${counts[each] ?? 0}` : t('common.all'),
  );
  return (
    <List
      {...usePagedRecords('issue', { projectId, category: status })}
      header={
        present.length > 0 && <Chips label={t('common.status')} options={options} value={status} onChange={setStatus} />
      }
      row={(issue) => <IssueCard issue={issue} />}
      empty={<EmptyState icon={kindIcons.issue} title={t('issues.empty')} hint={t('issues.emptyHint')} />}
    />
  );
}
