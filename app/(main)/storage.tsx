import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { List } from '@/components/common/List';
import { Screen } from '@/components/common/Screen';
import { ConfirmButton } from '@/components/common/Sheet';
import { EmptyState } from '@/components/common/States';
import { Stats } from '@/components/common/Stats';
import { DocumentRow } from '@/components/documents/DocumentRow';
import { MobileDataSwitch } from '@/components/documents/KeepOffline';
import { totalBytes, useIsStored, useRemoveDownloads } from '@/hooks/documents/useOfflineDocuments';
import { useRecords } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { formatSize } from '@/utils/amounts';

export default function Storage(): ReactNode {
  const { t } = useText();
  const [isStored, removeAll] = [useIsStored(), useRemoveDownloads()];
  const projects = useRecords('project');
  const stored = useRecords('document')
    ?.filter(isStored)
    .sort((a, b) => a.projectId.localeCompare(b.projectId));
  const header = stored && (
    <Card>
      <Stats
        large
        figures={[
          { tone: 'primary', label: t('documents.spaceUsed'), value: formatSize(totalBytes(stored)) },
          { tone: 'success', label: t('documents.filesStored'), value: String(stored.length) },
        ]}
      />
      <MobileDataSwitch />
      {stored.length > 0 && (
        <ConfirmButton
          kind="outline"
          tone="danger"
          label={t('documents.removeAll')}
          question={t('documents.removeAllQuestion')}
          consequence={t('documents.removeAllConsequence')}
          onPress={removeAll}
        />
      )}
    </Card>
  );
  return (
    <Screen title={t('documents.storage')}>
      <List
        items={stored}
        header={header}
        headingOf={({ projectId }) => projects?.find(({ id }) => id === projectId)?.name ?? ''}
        row={(document) => <DocumentRow removable document={document} />}
        empty={
          <EmptyState
            icon="cloud-download-outline"
            title={t('documents.noneStored')}
            hint={t('documents.noneStoredHint')}
          />
        }
      />
    </Screen>
  );
}
