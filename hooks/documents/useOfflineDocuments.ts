import { useEffect } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { Document } from '@/domain/documents';
import { useAttempt } from '../useFailure';
import { useKept, useStore } from '../useStore';

export const totalBytes = (documents: Document[]): number => documents.reduce((sum, each) => sum + each.sizeBytes, 0);

/** Tells which documents are on the device. The files are looked at again whenever a screen starts to ask. */
export function useIsStored(): (document: Document) => boolean {
  const { downloads } = useWorkspace();
  const marks = useKept('downloads');
  useEffect(() => void downloads.reconcile({ checkFiles: true }).catch(() => undefined), [downloads]);
  return ({ id }) => marks?.[id]?.state === 'stored';
}

interface Setting {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function useKeepOffline(projectId: string): Setting {
  const { downloads } = useWorkspace();
  const attempt = useAttempt();
  return {
    value: useKept('offlineProjects')?.includes(projectId) ?? false,
    onChange: (keep) => attempt(downloads.keepOffline(projectId, keep)),
  };
}

export function useMobileData(): Setting & { waitingForWifi: boolean } {
  const { downloads } = useWorkspace();
  const attempt = useAttempt();
  const value = useKept('useMobileData') ?? false;
  const unmetered = useStore(downloads.unmetered);
  return {
    value,
    waitingForWifi: !value && !unmetered,
    onChange: (allow) => attempt(downloads.allowMobileData(allow)),
  };
}

export function useRemoveDownloads(): () => void {
  const { downloads } = useWorkspace();
  const attempt = useAttempt();
  return () => attempt(downloads.removeAll());
}
