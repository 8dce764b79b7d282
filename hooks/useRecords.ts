import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { CACHE, useWorkspace } from '@/contexts/WorkspaceContext';
import type { Kind } from '@/domain/sync';
import { countByCategory, getRecord, listIds, listRecords, type Filter, type Local } from '@/services/cache/records';
import { useStore } from './useStore';

export type { Local };

const PAGE = 30;

/** Records from the cache, kept current. Undefined for the moment that SQLite takes to answer. */
export function useRecords<K extends Kind>(kind: K, filter: Filter = {}): Local<K>[] | undefined {
  const { db } = useWorkspace();
  const queryFn = (): Promise<Local<K>[]> => listRecords(db, kind, filter);
  return useQuery({ queryKey: [CACHE, kind, filter], queryFn, staleTime: Infinity }).data;
}

export function useRecordIds(kind: Kind, filter: Filter): string[] | undefined {
  const { db } = useWorkspace();
  const queryKey = [CACHE, kind, filter, 'ids'];
  return useQuery({ queryKey, queryFn: () => listIds(db, kind, filter), staleTime: Infinity }).data;
}

/** Null if the cache has no such record. */
export function useRecord<K extends Kind>(kind: K, id: string | null | undefined): Local<K> | null | undefined {
  const found = useRecords(kind, { ids: id ? [id] : [] });
  return found && (found.at(0) ?? null);
}

/** For a list that can be long. `more` reads another page. */
export function usePagedRecords<K extends Kind>(
  kind: K,
  filter: Filter = {},
): { items?: Local<K>[]; more: () => void } {
  const { db } = useWorkspace();
  const [limit, setLimit] = useState(PAGE);
  const { data: items } = useQuery({
    queryKey: [CACHE, kind, { ...filter, limit }],
    queryFn: () => listRecords(db, kind, { ...filter, limit }),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  return { items, more: () => items?.length === limit && setLimit(limit * 2) };
}

export function useCounts(kind: Kind, filter: Filter = {}): Record<string, number | undefined> | undefined {
  const { db } = useWorkspace();
  const queryKey = [CACHE, kind, filter, 'counts'];
  return useQuery({ queryKey, queryFn: () => countByCategory(db, kind, filter), staleTime: Infinity }).data;
}

/** The record that a screen is about. A push can outrun sync, so one is `missing` only after a sync has been tried. */
export function useSought<K extends Kind>(kind: K, id: string): { record?: Local<K>; missing?: 'gone' | 'offline' } {
  const { db, sync } = useWorkspace();
  const online = useStore(sync.online);
  const record = useRecord(kind, id);
  const { data: afterSync } = useQuery({
    queryKey: ['sought', kind, id],
    queryFn: () => sync.now().then(() => getRecord(db, kind, id)),
    enabled: record === null,
    gcTime: 0,
  });
  if (record !== null) return { record };
  if (!online) return { missing: 'offline' };
  return afterSync === null ? { missing: 'gone' } : {};
}
