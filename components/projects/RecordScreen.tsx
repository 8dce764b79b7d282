import type { ReactNode } from 'react';
import type { Kind } from '@/domain/sync';
import type { Local } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import type { TextKey } from '@/locales';
import { RouteRecord } from '../common/Gates';
import { ProjectScreen } from './ProjectScreen';

interface Props<K extends Kind> {
  kind: K;
  title: TextKey;
  children: (record: Local<K>) => ReactNode;
}

const houseOf = ({ id, projectId = id }: { id: string; projectId?: string | null }): string | null => projectId;

/** A screen about the record that the route names. */
export function RecordScreen<K extends Kind>({ kind, title, children }: Props<K>): ReactNode {
  const { t } = useText();
  return (
    <RouteRecord kind={kind}>
      {(record) => (
        <ProjectScreen title={t(title)} projectId={houseOf(record)}>
          {children(record)}
        </ProjectScreen>
      )}
    </RouteRecord>
  );
}
