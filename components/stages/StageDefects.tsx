import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import type { Issue } from '@/domain/issues';
import { useRecords } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { Card, Section } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { IssuePills } from '../issues/IssuePills';
import { PhotoStrip } from '../photos/PhotoStrip';

function Side({ label, photoIds }: { label: string; photoIds: string[] }): ReactNode {
  const { t } = useText();
  return (
    <Column grow gap="xs">
      <Text size="caption" bold muted>
        {label}
      </Text>
      {photoIds.length ? (
        <PhotoStrip ids={photoIds} columns={1} />
      ) : (
        <Text size="caption" muted>
          {t('inspections.noPhoto')}
        </Text>
      )}
    </Column>
  );
}

function Defect({ issue }: { issue: Issue }): ReactNode {
  const { t } = useText();
  const fix = issue.resolvedAt ? issue.timeline.findLast(({ status }) => status === 'resolved') : undefined;
  return (
    <Card>
      <IssuePills issue={issue} />
      <ListRow title={issue.title} detail={issue.place} onPress={() => router.push(`/issues/${issue.id}`)} />
      {fix?.photoIds.length ? (
        <Row top>
          <Side label={t('inspections.before')} photoIds={issue.photoIds} />
          <Side label={t('inspections.after')} photoIds={fix.photoIds} />
        </Row>
      ) : (
        <PhotoStrip ids={issue.photoIds} />
      )}
      {fix?.note ? <Text size="small">{`${fix.byName}: ${fix.note}`}</Text> : null}
    </Card>
  );
}

/** A stage's defects and reservations. A resolved one shows before and after, side by side. */
export function StageDefects({ stageId, onLayout }: Pick<ViewProps, 'onLayout'> & { stageId: string }): ReactNode {
  const { t } = useText();
  const defects = useRecords('issue', { parentId: stageId })?.filter(({ category }) => category === 'defect');
  if (!defects?.length) return null;
  return (
    <Section title={t('inspections.defects')} onLayout={onLayout}>
      {defects.map((issue) => (
        <Defect key={issue.id} issue={issue} />
      ))}
    </Section>
  );
}
