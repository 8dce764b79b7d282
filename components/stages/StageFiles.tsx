import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { currentRevisions } from '@/domain/documentRules';
import type { Stage } from '@/domain/stages';
import { useRecordIds, useRecords } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { Button } from '../common/Button';
import { Section } from '../common/Card';
import { DocumentRow } from '../documents/DocumentRow';
import { PhotoStrip } from '../photos/PhotoStrip';

const COLUMNS = 4;

export function StageDocuments({ stage: { id, projectId } }: { stage: Stage }): ReactNode {
  const { t } = useText();
  const documents = currentRevisions(useRecords('document', { projectId }) ?? []).filter(
    ({ stageId }) => stageId === id,
  );
  if (!documents.length) return null;
  return (
    <Section title={t('projects.section.document')}>
      {documents.map((document) => (
        <DocumentRow key={document.id} document={document} />
      ))}
    </Section>
  );
}

export function StagePhotos({ stageId }: { stageId: string }): ReactNode {
  const { t } = useText();
  const ids = useRecordIds('photo', { parentId: stageId });
  if (!ids?.length) return null;
  const seeAll = ids.length > COLUMNS && (
    <Button small kind="plain" label={t('common.seeAll')} onPress={() => router.push(`/stages/${stageId}/photos`)} />
  );
  return (
    <Section title={t('projects.section.photo')} aside={seeAll}>
      <PhotoStrip ids={ids} columns={COLUMNS} stageId={stageId} />
    </Section>
  );
}
