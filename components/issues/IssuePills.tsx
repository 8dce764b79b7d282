import type { ReactNode } from 'react';
import { issueIcons, issueLooks } from '@/constants/looks';
import type { Local } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { Row } from '../common/Layout';
import { PendingTag } from '../common/PendingTag';
import { Pill } from '../common/Pill';

export function IssuePills({ issue }: { issue: Local<'issue'> }): ReactNode {
  const { t } = useText();
  const { status, category, reservation } = issue;
  return (
    <Row wrap gap="xs">
      <Pill {...issueLooks[status]} label={t(`issues.status.${status}`)} />
      <Pill icon={issueIcons[category]} label={t(reservation ? 'issues.reservation' : `issues.category.${category}`)} />
      <PendingTag of={issue} />
    </Row>
  );
}
