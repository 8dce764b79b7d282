import type { ReactNode } from 'react';
import type { Kind } from '@/domain/sync';
import { useSeen } from '@/hooks/useNotices';
import { useSought, type Local } from '@/hooks/useRecords';
import type { Reading } from '@/hooks/useServer';
import { useHeldProject } from '@/hooks/useSync';
import { useText } from '@/hooks/useText';
import { useLocalSearchParams } from 'expo-router';
import { Page, Screen } from './Screen';
import { EmptyState, FailedState, Skeleton } from './States';

interface RecordProps<K extends Kind> {
  kind: K;
  children: (record: Local<K>) => ReactNode;
}

/** Finds the record that the route's `id` names, or says plainly that it has gone. */
export function RouteRecord<K extends Kind>({ kind, children }: RecordProps<K>): ReactNode {
  const { id, projectId } = useLocalSearchParams<{ id: string; projectId?: string }>();
  const { t } = useText();
  useHeldProject(kind === 'project' ? id : projectId);
  useSeen(id);
  const { record, missing } = useSought(kind, id);
  if (record) return children(record);
  return (
    <Screen title={t('common.appName')}>
      <Page>
        {missing === 'gone' && (
          <EmptyState icon="search-outline" tone="neutral" title={t('common.gone')} hint={t('common.goneHint')} />
        )}
        {missing === 'offline' && <FailedState failure={t('common.notOnDevice')} />}
        {!missing && <Skeleton />}
      </Page>
    </Screen>
  );
}

/** Waits for something that only the server has. */
export function Loaded<T>({ from, children }: { from: Reading<T>; children: (data: T) => ReactNode }): ReactNode {
  if (from.data !== undefined) return children(from.data);
  return from.failure ? <FailedState failure={from.failure} retry={from.retry} /> : <Skeleton padded />;
}
