import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { WorkspaceProvider } from '@/contexts/WorkspaceContext';
import { useRefusalToasts } from '@/hooks/useOutbox';
import { useFreshServerReadings } from '@/hooks/useSync';
import { useMay } from '@/hooks/useUser';

/** A record opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

function Screens(): ReactNode {
  useRefusalToasts();
  useFreshServerReadings();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="viewer" options={{ animation: 'fade', gestureEnabled: false }} />
      <Stack.Protected guard={useMay('administer')}>
        <Stack.Screen name="manage" />
        <Stack.Screen name="survey-builder" />
      </Stack.Protected>
    </Stack>
  );
}

export default function MainLayout(): ReactNode {
  return (
    <WorkspaceProvider>
      <Screens />
    </WorkspaceProvider>
  );
}
