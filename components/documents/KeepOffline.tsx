import type { ReactNode } from 'react';
import type { Document } from '@/domain/documents';
import { totalBytes, useKeepOffline, useMobileData } from '@/hooks/documents/useOfflineDocuments';
import { useText } from '@/hooks/useText';
import { formatSize } from '@/utils/amounts';
import { Card } from '../common/Card';
import { SwitchRow } from '../common/ListRow';

export function MobileDataSwitch(): ReactNode {
  const { t } = useText();
  const { waitingForWifi, ...setting } = useMobileData();
  const detail = t(waitingForWifi ? 'documents.waitingForWifi' : 'documents.mobileDataHint');
  return <SwitchRow icon="cellular-outline" title={t('documents.mobileData')} detail={detail} {...setting} />;
}

export function KeepOffline({
  projectId,
  documents,
  stored,
}: {
  projectId: string;
  documents: Document[];
  stored: number;
}): ReactNode {
  const { t } = useText();
  const keep = useKeepOffline(projectId);
  const figures = { stored, total: documents.length, size: formatSize(totalBytes(documents)) };
  return (
    <Card>
      <SwitchRow
        icon="cloud-done-outline"
        title={t('documents.keepOffline')}
        detail={t('documents.keptOf', figures)}
        {...keep}
      />
      {keep.value && stored < documents.length && <MobileDataSwitch />}
    </Card>
  );
}
