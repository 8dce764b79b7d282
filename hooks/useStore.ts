import { useSyncExternalStore } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { KeptValues } from '@/services/cache/kept';
import type { Store } from '@/services/store';

export const useStore = <T>(store: Store<T>): T => useSyncExternalStore(store.subscribe, store.get);

/** Renders again only when the part that `select` picks has changed. */
export function useStorePart<T, Part>(store: Store<T>, select: (value: T) => Part): Part {
  return useSyncExternalStore(store.subscribe, () => select(store.get()));
}

export function useKept<K extends keyof KeptValues>(key: K): KeptValues[K] {
  return useStorePart(useWorkspace().kept.values, (values) => values[key]);
}
