import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { SERVER } from './useServer';
import { useStore, useStorePart } from './useStore';
import { useMay } from './useUser';

export const useOnline = (): boolean => useStore(useWorkspace().sync.online);

/** False until the first sync has ended. Before that, an empty cache does not mean that there is nothing. */
export const useEverSynced = (): boolean => useStorePart(useWorkspace().kept.values, ({ syncedAt }) => !!syncedAt);

export function useRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { refresh } = useWorkspace();
  const client = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void Promise.all([refresh(), client.invalidateQueries({ queryKey: [SERVER] })]).then(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}

/** Asks again for what admins' screens show, each time a sync ends: on news, on reconnecting, and every 15 seconds. */
export function useFreshServerReadings(): void {
  const { kept } = useWorkspace();
  const client = useQueryClient();
  useEffect(() => {
    let seen = kept.get('syncedAt');
    return kept.values.subscribe(() => {
      if (seen !== kept.get('syncedAt'))
        void client.invalidateQueries({ queryKey: [SERVER] }, { cancelRefetch: false });
      seen = kept.get('syncedAt');
    });
  }, [client, kept]);
}

/** An admin's device holds a project only once they have opened it, or something in it. */
export function useHeldProject(projectId: string | undefined): void {
  const { sync } = useWorkspace();
  const isAdmin = useMay('administer');
  useEffect(() => {
    if (isAdmin && projectId) void sync.open(projectId);
  }, [isAdmin, projectId, sync]);
}
