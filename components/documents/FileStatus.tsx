import type { ReactNode } from 'react';
import type { Look } from '@/constants/looks';
import type { DocumentFile, FileState } from '@/hooks/documents/useDocumentFile';
import { useText } from '@/hooks/useText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Meter } from '../common/Meter';
import { Text } from '../common/Text';

const failed: Look = { icon: 'alert-circle', tone: 'danger' };

const looks: Record<FileState, Look> = {
  absent: { icon: 'cloud-download-outline', tone: 'neutral' },
  wanted: { icon: 'time', tone: 'waiting' },
  downloading: { icon: 'arrow-down-circle', tone: 'primary' },
  stored: { icon: 'checkmark-circle', tone: 'success' },
  gone: { icon: 'alert-circle', tone: 'waiting' },
  no_space: failed,
  damaged: failed,
  refused: failed,
};

/** Whether a document's file is on this device. */
export function FileStatus({ file: { state, percent } }: { file: DocumentFile }): ReactNode {
  const { t } = useText();
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Icon {...looks[state]} size={15} />
        <Text size="caption" grow tone={looks[state].tone}>
          {t(`documents.file.${state}`, { percent })}
        </Text>
      </Row>
      {state === 'downloading' && <Meter share={percent / 100} />}
    </Column>
  );
}
