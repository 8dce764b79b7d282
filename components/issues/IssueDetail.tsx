import type { ReactNode } from 'react';
import { issueLooks } from '@/constants/looks';
import { isUnresolved } from '@/domain/issueRules';
import type { Issue } from '@/domain/issues';
import { useText } from '@/hooks/useText';
import { dotted } from '@/utils/lists';
import { Card, Section } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Page } from '../common/Screen';
import { Text } from '../common/Text';
import { Timeline, TimelineStop } from '../common/Timeline';
import { PhotoStrip } from '../photos/PhotoStrip';
import { StageLink } from '../stages/StageLink';
import { IssueActions } from './IssueActions';
import { IssuePills } from './IssuePills';
import { Thread } from './Thread';

function History({ issue: { timeline } }: { issue: Issue }): ReactNode {
  const { t, instant } = useText();
  return (
    <Section title={t('issues.timeline')}>
      <Card>
        <Timeline label={t('issues.timeline')}>
          {timeline.map(({ status, byName, at, note, photoIds }, index) => (
            <TimelineStop key={index} {...issueLooks[status]} last={index === timeline.length - 1}>
              <Text bold>{t(status === 'open' && index > 0 ? 'issues.reopened' : `issues.status.${status}`)}</Text>
              <Text size="caption" muted>
                {dotted(byName, instant(at))}
              </Text>
              {note ? <Text size="small">{note}</Text> : null}
              <PhotoStrip ids={photoIds} />
            </TimelineStop>
          ))}
        </Timeline>
      </Card>
    </Section>
  );
}

export function IssueDetail({ issue }: { issue: Issue }): ReactNode {
  const { title, description, place } = issue;
  return (
    <Page>
      <Card>
        <IssuePills issue={issue} />
        <Text size="heading" bold selectable>
          {title}
        </Text>
        {description && description !== title ? <Text selectable>{description}</Text> : null}
        <PhotoStrip all columns={3} ids={issue.photoIds} />
        {place ? <ListRow icon="location-outline" title={place} /> : null}
        <StageLink stageId={issue.stageId} />
        <IssueActions issue={issue} />
      </Card>
      {/* The conversation leads until the issue is resolved; from then on, what was done. */}
      {!isUnresolved(issue) && <History issue={issue} />}
      <Thread issue={issue} />
      {isUnresolved(issue) && <History issue={issue} />}
    </Page>
  );
}
