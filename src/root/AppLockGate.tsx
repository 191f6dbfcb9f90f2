import { useNavigation } from 'expo-router';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { AppLock } from '@/features/lock/createAppLock';
import { LockScreen } from '@/features/lock/LockScreen';
import { DemoBanner } from './DemoBanner';

/**
 * Makes unlocking return to the same screen. expo-router discards the routes of an unmounted
 * navigator in its next render; the RESET is queued behind that render, and restores them.
 */
function useRetainedRoutes(isLocked: boolean): void {
  const navigation = useNavigation();
  const wasLockedRef = useRef(isLocked);
  useLayoutEffect(() => {
    if (isLocked && !wasLockedRef.current) {
      navigation.dispatch({ type: 'RESET', payload: navigation.getState() });
    }
    wasLockedRef.current = isLocked;
  }, [isLocked, navigation]);
}

interface AppLockGateProps {
  appLock: AppLock;
  children: ReactNode;
}

/**
 * Unmounts `children` while the app is locked, which closes their sheets and toasts and stops their
 * polling. `<Activity>` cannot keep them mounted: expo-router discards the routes of a hidden
 * navigator too, and iOS destroys the native stack under `display: none`.
 */
export function AppLockGate({ appLock, children }: AppLockGateProps): ReactNode {
  const { isLocked, unlockResult } = useStore(appLock.store);
  useRetainedRoutes(isLocked);

  if (!isLocked) return children;
  return (
    <DemoBanner>
      <LockScreen unlockResult={unlockResult} onUnlock={() => void appLock.requestUnlock()} />
    </DemoBanner>
  );
}
