import { DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useServices } from '@/services/ServicesContext';
import { useSessionState } from '@/session/SessionContext';
import { useColors } from '@/ui/theme';
import { ToastHost } from '@/ui/feedback/toast';
import { DARK_COLORS, type Colors } from '@/ui/tokens';
import { ForgetFailureScreen, LoadFailureScreen } from './StorageFailureScreens';

function createNavigationTheme(colors: Colors): Theme {
  const { background, border, textPrimary, negative } = colors;
  return {
    ...DefaultTheme,
    dark: colors === DARK_COLORS,
    colors: {
      background,
      card: background,
      border,
      text: textPrimary,
      primary: textPrimary,
      notification: negative,
    },
  };
}

function RootContent({ hasSession }: { hasSession: boolean }): ReactElement {
  const hasLoadFailed = useSessionState((state) => state.loadStatus === 'failed');
  const hasForgetFailed = useSessionState((state) => state.hasForgetFailed);
  if (hasLoadFailed) return <LoadFailureScreen />;
  if (hasForgetFailed) return <ForgetFailureScreen />;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasSession} redirectTo="welcome">
        {/* A second instance, pushed by a link, would have its own app lock and controller. */}
        <Stack.Screen name="(private)" dangerouslySingular />
      </Stack.Protected>
      <Stack.Protected guard={!hasSession} redirectTo="(private)">
        <Stack.Screen name="welcome" />
        <Stack.Screen name="connect" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactElement {
  const { splashScreen } = useServices();
  const theme = createNavigationTheme(useColors());
  const hasSession = useSessionState((state) => state.session !== null);

  useEffect(() => splashScreen.hide(), [splashScreen]);

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <RootContent hasSession={hasSession} />
      {/* A session has its own host, behind the app lock. */}
      {!hasSession && <ToastHost />}
    </ThemeProvider>
  );
}
