import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { kindIcons } from '@/constants/looks';
import { currentRevisions } from '@/domain/documentRules';
import { documentType, type Document, type DocumentType } from '@/domain/documents';
import { useIsStored } from '@/hooks/documents/useOfflineDocuments';
import { useRecords } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { matchesSearch } from '@/utils/search';
import { Button } from '../common/Button';
import { Chip } from '../common/Chips';
import { Row } from '../common/Layout';
import { List } from '../common/List';
import { EmptyState, NoMatches } from '../common/States';
import { SearchBox } from '../form/Input';
import { DocumentRow } from './DocumentRow';
import { KeepOffline } from './KeepOffline';

export function DocumentList({ projectId }: { projectId: string }): ReactNode {
  const { t } = useText();
  const [query, setQuery] = useState('');
  const [onDevice, setOnDevice] = useState(false);
  const isStored = useIsStored();
  const all = useRecords('document', { projectId });
  const current = currentRevisions(all ?? []);
  const found = current.filter(
    (document) =>
      (!onDevice || isStored(document)) &&
      matchesSearch(`${document.name}|${t(`documents.type.${document.type}`)}`, query),
  );
  const ofType = (type: DocumentType): Document[] => found.filter((document) => document.type === type);

  const header = current.length > 0 && (
    <>
      <KeepOffline projectId={projectId} documents={current} stored={current.filter(isStored).length} />
      <SearchBox label={t('documents.search')} value={query} onChange={setQuery} />
      <Row wrap>
        <Chip label={t('documents.onDevice')} checked={onDevice} onPress={() => setOnDevice(!onDevice)} />
        <Button
          small
          kind="plain"
          icon="phone-portrait-outline"
          label={t('documents.storage')}
          onPress={() => router.push('/storage')}
        />
      </Row>
    </>
  );
  return (
    <List
      items={all && documentType.options.flatMap(ofType)}
      header={header}
      headingOf={({ type }) => `${t(`documents.type.${type}`)} (${ofType(type).length})`}
      row={(document) => <DocumentRow document={document} />}
      empty={
        current.length ? (
          <NoMatches />
        ) : (
          <EmptyState icon={kindIcons.document} title={t('documents.empty')} hint={t('documents.emptyHint')} />
        )
      }
    />
  );
}
