import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import type { Workspace } from '@/services/workspace';
import { useSessionState } from './SessionContext';
import { useProvided } from './useProvided';

/** The first part of the key of every query that reads SQLite. */
export const CACHE = 'cache';

const WorkspaceContext = createContext<Workspace | null>(null);

// SQLite needs no network, and whether the server answers is found by asking it.
const always = { networkMode: 'always', retry: false } as const;

function OpenWorkspace({ workspace, children }: { workspace: Workspace; children: ReactNode }): ReactNode {
  const [client] = useState(() => new QueryClient({ defaultOptions: { queries: always, mutations: always } }));

  useEffect(() => {
    const queryKey = [CACHE];
    const unsubscribe = workspace.outbox.items.subscribe(() => {
      client.removeQueries({ queryKey, predicate: (query) => !query.getObserversCount() });
      // A first read that is under way may predate the change, and invalidating alone would let it stand.
      void client.cancelQueries({ queryKey }).then(() => client.invalidateQueries({ queryKey }));
    });
    return () => {
      unsubscribe();
      client.clear();
    };
  }, [client, workspace]);

  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
}

/** Shows its children while somebody is signed in. Nothing that they have read outlives that user. */
export function WorkspaceProvider({ children }: { children: ReactNode }): ReactNode {
  const { workspace } = useSessionState();
  if (!workspace) return null;
  return (
    <OpenWorkspace key={workspace.folder} workspace={workspace}>
      {children}
    </OpenWorkspace>
  );
}

export const useWorkspace = (): Workspace => useProvided(WorkspaceContext);
