import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { PortsContext, type Ports } from '@/contexts/PortsContext';
import { SessionProvider } from '@/contexts/SessionContext';

const routes = require.context('./app');

/** The whole app, on whatever ports an entry point hands in. */
export function App({ ports }: { ports: Ports }): ReactNode {
  return (
    <PortsContext value={ports}>
      <SessionProvider>
        <ExpoRoot context={routes} />
      </SessionProvider>
    </PortsContext>
  );
}
