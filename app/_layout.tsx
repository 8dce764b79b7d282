import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Themed } from '@/components/shell/Themed';
import { fonts } from '@/constants/theme';
import { useOpenedNotices } from '@/hooks/useNotices';
import { useAccess } from '@/hooks/useSignIn';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void preventAutoHideAsync();

const typefaces = {
  [fonts.regular]: require('@/assets/fonts/IBMPlexSansThai-Regular.ttf'),
  [fonts.bold]: require('@/assets/fonts/IBMPlexSansThai-SemiBold.ttf'),
};

/** On its own, so that following the route does not draw the navigator again. */
function Notices(): null {
  useOpenedNotices(useAccess() === 'signedIn');
  return null;
}

function Routes(): ReactNode {
  const access = useAccess();
  useEffect(() => hide(), []);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={access === 'signedIn'}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={access === 'signedOut'}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="forgot-password" />
      </Stack.Protected>
      <Stack.Protected guard={access === 'newPassword'}>
        <Stack.Screen name="new-password" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(typefaces);
  const access = useAccess();
  return (
    <Themed>
      {(fontsLoaded || fontError) && access !== 'loading' && (
        <>
          <Routes />
          <Notices />
        </>
      )}
    </Themed>
  );
}
