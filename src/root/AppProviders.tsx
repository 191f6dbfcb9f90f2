import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import type { Services } from '@/services/Services';
import { ServicesContext } from '@/services/ServicesContext';
import { createSessionStore } from '@/session/createSessionStore';
import { SessionStoreContext } from '@/session/SessionContext';
import { ColorsContext } from '@/ui/theme';
import { DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS } from '@/ui/tokens';

const FONTS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
};

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Renders `children` once the fonts and the stored session have loaded, so the first route is right. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement | null {
  const [sessionStore] = useState(() => createSessionStore(services));
  const isSessionLoading = useStore(sessionStore, (state) => state.loadStatus === 'loading');
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;

  useEffect(() => void sessionStore.actions.load(), [sessionStore]);

  // Without Inter the system font is used: a font must never keep the operator from Stop.
  if (isSessionLoading || (!areFontsLoaded && !fontError)) return null;
  return (
    <ServicesContext value={services}>
      <SessionStoreContext value={sessionStore}>
        <ColorsContext value={colors}>
          <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
            {children}
          </GestureHandlerRootView>
        </ColorsContext>
      </SessionStoreContext>
    </ServicesContext>
  );
}
