import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { revisionsOf, whyNotChangeDocument } from '@/domain/documentRules';
import type { Document } from '@/domain/documents';
import { useDocumentFile } from '@/hooks/documents/useDocumentFile';
import { useWithdraw } from '@/hooks/documents/useDocumentForms';
import { goBack } from '@/hooks/navigation';
import { useRecords, type Local } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { useMay } from '@/hooks/useUser';
import { formatSize } from '@/utils/amounts';
import { dotted } from '@/utils/lists';
import { Button } from '../common/Button';
import { Card, Section } from '../common/Card';
import { Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { PendingTag } from '../common/PendingTag';
import { Page } from '../common/Screen';
import { ConfirmButton } from '../common/Sheet';
import { StageLink } from '../stages/StageLink';
import { DocumentRow, DocumentThumbnail } from './DocumentRow';
import { FileStatus } from './FileStatus';
import { useRevisionWarning } from './useRevisionWarning';

function FileActions({ document }: { document: Document }): ReactNode {
  const { t } = useText();
  const file = useDocumentFile(document);
  const { warnFirst, warning } = useRevisionWarning(document);
  const downloading = file.state === 'downloading';
  return (
    <>
      <FileStatus file={file} />
      <Row wrap>
        <Button
          grow={1}
          kind="soft"
          icon="share-outline"
          label={t('documents.share')}
          disabled={downloading}
          onPress={warnFirst(file.share)}
        />
        <Button
          grow={2}
          icon="open-outline"
          label={t('common.open')}
          disabled={downloading}
          onPress={warnFirst(file.open)}
        />
      </Row>
      {(downloading || file.state === 'wanted') && (
        <Button small kind="plain" label={t('documents.cancelDownload')} onPress={file.remove} />
      )}
      {file.state === 'stored' && <Button small kind="plain" label={t('documents.removeFile')} onPress={file.remove} />}
      {warning}
    </>
  );
}

function Corrections({ document, current }: { document: Document; current: boolean }): ReactNode {
  const { t, problem } = useText();
  const withdraw = useWithdraw(document);
  const fixed = whyNotChangeDocument(document);
  if (fixed) return <Notice tone="neutral" icon="lock-closed" text={problem(fixed)} />;
  function onWithdraw(): void {
    withdraw();
    goBack();
  }
  return (
    <Card>
      <ListRow
        icon="create-outline"
        title={t('documents.edit')}
        onPress={() => router.push(`/documents/${document.id}/edit`)}
      />
      {current && (
        <ListRow
          icon="cloud-upload-outline"
          title={t('documents.replace')}
          onPress={() => router.push(`/documents/${document.id}/replace`)}
        />
      )}
      <ConfirmButton
        kind="outline"
        tone="danger"
        label={t('documents.withdraw')}
        question={document.name}
        consequence={t('documents.withdrawConsequence')}
        onPress={onWithdraw}
      />
    </Card>
  );
}

export function DocumentDetail({ document }: { document: Local<'document'> }): ReactNode {
  const { t, instant } = useText();
  const manages = useMay('manageDocuments');
  const [current, ...earlier] = revisionsOf(document, useRecords('document', { projectId: document.projectId }) ?? []);
  const older = earlier.filter((revision) => revision !== document);
  return (
    <Page>
      {current !== document && <Notice icon="warning" text={t('documents.replaced')} />}
      <Card>
        <ListRow
          leading={<DocumentThumbnail document={document} />}
          label={t(`documents.type.${document.type}`)}
          title={document.name}
          detail={dotted(instant(document.createdAt), formatSize(document.sizeBytes))}
        >
          <PendingTag of={document} />
        </ListRow>
        <StageLink stageId={document.stageId} />
        {document.fileUrl ? <FileActions document={document} /> : null}
      </Card>
      {manages && <Corrections document={document} current={current === document} />}
      {current !== document && (
        <Section title={t('documents.currentRevision')}>
          <DocumentRow document={current} />
        </Section>
      )}
      {older.length > 0 && (
        <Section title={t('documents.olderRevisions')}>
          {older.map((revision) => (
            <DocumentRow key={revision.id} document={revision} />
          ))}
        </Section>
      )}
    </Page>
  );
}
