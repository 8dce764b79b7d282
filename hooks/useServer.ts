import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import type { z } from 'zod';
import { usePorts } from '@/contexts/PortsContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { pageOf } from '@/domain/wire';
import type { ApiRequest } from '@/services/api/client';
import { failureText } from './useFailure';
import { useText } from './useText';

/** The first part of the key of every query that asks the server. Only admins' screens do. */
export const SERVER = 'server';

export interface Reading<T> {
  data?: T;
  failure?: string;
  retry: () => void;
}

export interface ListReading<Item> extends Omit<Reading<Item>, 'data'> {
  items?: Item[];
  more: () => void;
}

export function useServerRecord<T>(path: string, answer: z.ZodType<T>, query?: object): Reading<T> {
  const { api } = useWorkspace();
  const { t } = useText();
  const { data, error, refetch } = useQuery({
    queryKey: [SERVER, path, query],
    queryFn: ({ signal }) => api.request({ path, query, answer, signal }),
    // A form starts from what it is first given, which must not be an old copy.
    gcTime: 0,
  });
  return { data, failure: error ? failureText(error, t) : undefined, retry: () => void refetch() };
}

export function useServerList<Item>(path: string, item: z.ZodType<Item>, query?: object): ListReading<Item> {
  const { api } = useWorkspace();
  const { t } = useText();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [SERVER, path, query, 'pages'],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.request({ path, query: { ...query, cursor }, answer: pageOf(item), signal }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  return {
    items: data?.pages.flatMap((page) => page.items),
    failure: error ? failureText(error, t) : undefined,
    retry: () => void refetch(),
    more: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}

/** A write that needs a connection. Sent again after its reply was lost, it takes effect once. */
export function useServerWrite(): <T>(request: ApiRequest<T>) => Promise<T> {
  const { api, sync } = useWorkspace();
  const { newId } = usePorts().device;
  const client = useQueryClient();
  const unanswered = useRef({ request: '', key: '' });
  return async (request) => {
    const written = JSON.stringify([request.method, request.path, request.body]);
    if (unanswered.current.request !== written) unanswered.current = { request: written, key: newId() };
    const answer = await api.request({ ...request, idempotencyKey: unanswered.current.key });
    unanswered.current.request = '';
    void sync.now();
    await client.invalidateQueries({ queryKey: [SERVER] });
    return answer;
  };
}
