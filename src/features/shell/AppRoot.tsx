import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { awaitFirstProfile } from '@/api/profiles';
import { queryClient } from '@/api/queryClient';
import { resumeSession, useSession } from '@/auth/session';
import { Overlays } from '@/components/overlay/Overlays';
import { useConnectionWatch } from '@/hooks/useConnectionWatch';
import '@/hooks/useSystemBack';
import { useSocketConnection } from '@/realtime/socket';
import { colors } from '@/theme';
import { fontFiles } from '@/theme/fontFiles';

import { loadDeferredParts } from './deferred';
import { GestureRoot } from './GestureRoot';

void SplashScreen.preventAutoHideAsync();

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.white, border: colors.line },
};

export function AppRoot(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const restored = useSession((session) => session.restored);
  const signedIn = useSession((session) => session.token !== null);
  const ready = restored && (fontsLoaded || !!fontError || Platform.OS === 'web');
  useConnectionWatch();
  useSocketConnection();

  useEffect(() => void resumeSession(awaitFirstProfile), []);
  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    // A failed download shows when a screen needs it.
    loadDeferredParts().catch(() => undefined);
  }, [ready]);

  if (!ready) return null;
  // A route whose guard fails falls back to `index`, which knows where the visitor belongs.
  return (
    <GestureRoot>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={navigationTheme}>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="index" />
            <Stack.Protected guard={!signedIn}>
              <Stack.Screen name="welcome" />
              <Stack.Screen name="sign-in" />
            </Stack.Protected>
            <Stack.Protected guard={signedIn}>
              <Stack.Screen name="onboarding" />
              <Stack.Screen name="support/index" />
              <Stack.Screen name="support/new" />
              <Stack.Screen name="support/[id]" />
              <Stack.Screen name="delete-account" />
            </Stack.Protected>
          </Stack>
          <Overlays />
        </ThemeProvider>
      </QueryClientProvider>
    </GestureRoot>
  );
}
