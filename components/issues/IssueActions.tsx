import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { reopenDeadline, whyNotMoveIssue } from '@/domain/issueRules';
import type { Issue, IssueStatus } from '@/domain/issues';
import { useMoveIssue } from '@/hooks/useIssueForms';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { useUser } from '@/hooks/useUser';
import { Button, type ButtonProps } from '../common/Button';
import { Row } from '../common/Layout';
import { ConfirmButton } from '../common/Sheet';
import { Text } from '../common/Text';

/** The changes of status that this user may make now. */
export function IssueActions({ issue }: { issue: Issue }): ReactNode {
  const { t, instant, problem } = useText();
  const { role } = useUser();
  const now = useNow();
  const move = useMoveIssue(issue);
  const can = (status: IssueStatus): boolean => !whyNotMoveIssue(issue, status, role, now);
  const atOnce = (status: IssueStatus): ButtonProps => ({
    small: true,
    grow: 1,
    label: t(`issues.move.${status}`),
    onPress: () => move(status),
  });
  const withNote = (status: IssueStatus): ButtonProps => ({
    ...atOnce(status),
    onPress: () => router.push(`/issues/${issue.id}/move?to=${status}`),
  });
  if (!can('resolved') && !can('closed')) return null;
  const tooLate = whyNotMoveIssue(issue, 'open', role, now);
  return (
    <>
      <Row wrap>
        {can('acknowledged') && <Button kind="soft" {...atOnce('acknowledged')} />}
        {can('in_progress') && <Button kind="soft" {...atOnce('in_progress')} />}
        {can('resolved') && <Button icon="checkmark" {...withNote('resolved')} />}
        {can('open') && <Button kind="soft" {...withNote('open')} />}
        {can('closed') && (
          <ConfirmButton
            {...atOnce('closed')}
            question={t('issues.closeQuestion')}
            consequence={t('issues.closeConsequence')}
          />
        )}
      </Row>
      {issue.resolvedAt && (
        <Text size="caption" muted>
          {tooLate
            ? problem(tooLate)
            : t('issues.reopenUntil', { at: instant(reopenDeadline(issue.resolvedAt).toISOString()) })}
        </Text>
      )}
    </>
  );
}
