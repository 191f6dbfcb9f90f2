import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { AmountFormatProvider } from '@/components/AmountFormat';
import { ControllerProvider } from '@/controls/ControllerProvider';
import { ControlSheetProvider } from '@/controls/ControlSheetProvider';
import { useAppLock } from '@/features/lock/useAppLock';
import { connectQueryManagers } from '@/queries/connectQueryManagers';
import { useServices } from '@/services/ServicesContext';
import type { Session } from '@/session/Session';
import { SessionContext, useSessionState } from '@/session/SessionContext';
import { SheetHost } from '@/ui/sheet/SheetHost';
import { ToastHost } from '@/ui/feedback/toast';
import { AppLockGate } from './AppLockGate';
import { DemoBanner } from './DemoBanner';
import { StackRecovery } from './ScreenRecovery';

/** A link to a detail screen gets the tabs beneath it, so that Back has a destination. */
export const sessionLayoutSettings = { anchor: '(tabs)' };

function PrivateStack({ isDemo }: { isDemo: boolean }): ReactElement {
  return (
    <DemoBanner>
      <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={StackRecovery}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={!isDemo}>
          <Stack.Screen name="edit-connection" />
          <Stack.Screen name="check-engine" />
        </Stack.Protected>
      </Stack>
    </DemoBanner>
  );
}

interface SessionProvidersProps {
  session: Session;
  children: ReactNode;
}

/** These remain mounted while the app is locked. None of them polls or draws. */
function SessionProviders({ session, children }: SessionProvidersProps): ReactElement {
  const services = useServices();
  // A layout effect runs before the queries' effects, so that no read starts while offline.
  useLayoutEffect(() => connectQueryManagers(services, session), [services, session]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <ControllerProvider>{children}</ControllerProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}

/** The layout of every route that shows an engine's data. */
export function SessionLayout(): ReactElement | null {
  const session = useSessionState((state) => state.session);
  // The lock outlives the keyed providers, so that editing the connection does not lock the app.
  const appLock = useAppLock();
  if (!session) return null;

  return (
    <SessionProviders key={session.id} session={session}>
      <AppLockGate appLock={appLock}>
        <AmountFormatProvider>
          <SheetHost>
            <ControlSheetProvider>
              <PrivateStack isDemo={session.kind === 'demo'} />
            </ControlSheetProvider>
          </SheetHost>
          <ToastHost />
        </AmountFormatProvider>
      </AppLockGate>
    </SessionProviders>
  );
}
