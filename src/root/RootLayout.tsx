import { DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useServices } from '@/services/ServicesContext';
import { useSessionState } from '@/session/SessionContext';
import { useColors } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';
import { DARK_COLORS, type Colors } from '@/ui/tokens';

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

export function RootLayout(): ReactElement {
  const { splashScreen } = useServices();
  const theme = createNavigationTheme(useColors());
  const hasSession = useSessionState((state) => state.session !== null);

  useEffect(() => splashScreen.hide(), [splashScreen]);

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={hasSession} redirectTo="welcome">
          <Stack.Screen name="(private)" />
        </Stack.Protected>
        <Stack.Protected guard={!hasSession} redirectTo="(private)">
          <Stack.Screen name="welcome" />
          <Stack.Screen name="connect" />
        </Stack.Protected>
      </Stack>
      {/* A session has its own host, behind the app lock. */}
      {!hasSession && <ToastHost />}
    </ThemeProvider>
  );
}
