import { getLocales } from 'expo-localization';
import { createContext, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Session, type SessionState } from '@/services/session';
import { usePorts } from './PortsContext';
import { useProvided } from './useProvided';

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const { device } = usePorts();
  const [session] = useState(() => new Session(device, getLocales()[0].languageCode === 'th' ? 'th' : 'en'));
  useEffect(() => session.start(), [session]);
  return <SessionContext value={session}>{children}</SessionContext>;
}

export const useSession = (): Session => useProvided(SessionContext);

export function useSessionState(): SessionState {
  const { state } = useSession();
  return useSyncExternalStore(state.subscribe, state.get);
}
