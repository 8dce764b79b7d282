import { skipToken, useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { usePorts } from '@/contexts/PortsContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useStorePart } from './useStore';

/** A path on the server, or a file on the device. */
export type ImagePlace = { url: string; path?: undefined } | { path: string; url?: undefined };

export function useImageSource({ url, path }: ImagePlace): ImageSource | undefined {
  const { serverUrl, files } = usePorts().device;
  const token = useStorePart(useWorkspace().api.credentials, ({ accessToken }) => accessToken);
  const queryFn = path ? () => files.uri(path) : skipToken;
  const { data: uri } = useQuery({ queryKey: ['file', path], queryFn, staleTime: Infinity });
  if (url) return { uri: serverUrl + url, cacheKey: url, headers: { Authorization: `Bearer ${token}` } };
  return uri ? { uri } : undefined;
}

/** A photo shows from its own file for as long as it is in the outbox. */
export function usePhotoPlace(id: string, full: boolean): ImagePlace {
  const path = useStorePart(
    useWorkspace().outbox.items,
    (items) => items.flatMap(({ command }) => command.photos ?? []).find((photo) => photo.id === id)?.path,
  );
  return path ? { path } : { url: full ? `/photos/${id}` : `/photos/${id}/thumb` };
}
