import { useState, type ReactNode } from 'react';
import { currentRevisions } from '@/domain/documentRules';
import type { Stage } from '@/domain/stages';
import { useRecords } from '@/hooks/useRecords';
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
  const [all, setAll] = useState(false);
  const ids = useRecords('photo', { parentId: stageId })?.map(({ id }) => id);
  if (!ids?.length) return null;
  const seeAll = !all && ids.length > COLUMNS && (
    <Button small kind="plain" label={t('common.seeAll')} onPress={() => setAll(true)} />
  );
  return (
    <Section title={t('projects.section.photo')} aside={seeAll}>
      <PhotoStrip ids={ids} columns={COLUMNS} all={all} />
    </Section>
  );
}
