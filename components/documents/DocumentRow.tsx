import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { documentIcons } from '@/constants/looks';
import { size, space } from '@/constants/theme';
import { bangkokDay } from '@/domain/calendar';
import type { Document } from '@/domain/documents';
import { useDocumentFile } from '@/hooks/documents/useDocumentFile';
import { useUnread } from '@/hooks/useNotices';
import type { Local } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { formatSize } from '@/utils/amounts';
import { dotted } from '@/utils/lists';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { PendingTag } from '../common/PendingTag';
import { Pill } from '../common/Pill';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { Picture } from '../photos/Picture';
import { FileStatus } from './FileStatus';
import { useRevisionWarning } from './useRevisionWarning';

export function DocumentThumbnail({ document: { thumbUrl, inspectionId, type } }: { document: Document }): ReactNode {
  const { t } = useText();
  if (thumbUrl) return <Picture url={thumbUrl} label={t('documents.preview')} style={styles.thumbnail} />;
  return inspectionId ? (
    <IconTile icon="ribbon-outline" tone="success" size={size.touch} />
  ) : (
    <IconTile icon={documentIcons[type]} size={size.touch} />
  );
}

/** A tap opens the document, downloading it first if need be. `removable` offers to take its file off the device. */
export function DocumentRow({ document, removable }: { document: Local<'document'>; removable?: boolean }): ReactNode {
  const { t, day } = useText();
  const { id, name } = document;
  const file = useDocumentFile(document);
  const { warnFirst, warning } = useRevisionWarning(document);
  const isNew = useUnread(id) > 0;
  const showDetails = (): void => router.push(`/documents/${id}`);

  function button(): ReactNode {
    if (file.state === 'downloading' || file.state === 'wanted') {
      return <IconButton icon="close" label={t('documents.cancelDownload')} onPress={file.remove} />;
    }
    if (removable)
      return (
        <IconButton
          kind="plain"
          tone="danger"
          icon="trash-outline"
          label={t('common.removeNamed', { name })}
          onPress={file.remove}
        />
      );
    return (
      <IconButton kind="plain" icon="ellipsis-vertical" label={t('documents.more', { name })} onPress={showDetails} />
    );
  }

  return (
    <Card style={styles.card}>
      <Tap
        style={styles.main}
        disabled={file.state === 'downloading'}
        onPress={document.fileUrl ? warnFirst(file.open) : showDetails}
      >
        <DocumentThumbnail document={document} />
        <Column grow gap="none">
          <Text size="small" bold>
            {name}
          </Text>
          <Row wrap gap="xs">
            <Text size="caption" muted>
              {dotted(day(bangkokDay(document.createdAt)), formatSize(document.sizeBytes))}
            </Text>
            {isNew && <Pill tone="primary" label={t('common.new')} />}
            <PendingTag of={document} />
          </Row>
          {document.fileUrl ? <FileStatus file={file} /> : null}
        </Column>
      </Tap>
      {button()}
      {warning}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.m, paddingRight: space.s },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m },
  thumbnail: { width: size.touch, height: size.touch },
});
