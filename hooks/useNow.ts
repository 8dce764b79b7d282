import { useQuery } from '@tanstack/react-query';

const MINUTE_MS = 60_000;
const now = (): Date => new Date();

/** The time, to the minute, for what a screen works out from it. */
export function useNow(): Date {
  const ticking = { staleTime: MINUTE_MS, refetchInterval: MINUTE_MS };
  return useQuery({ queryKey: ['now'], queryFn: now, initialData: now, ...ticking }).data;
}
