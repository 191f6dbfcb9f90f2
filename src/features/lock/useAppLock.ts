import { useEffect, useState } from 'react';
import { useServices } from '@/services/ServicesContext';
import { useSetting } from '@/session/SessionContext';
import { createAppLock, type AppLock } from './createAppLock';

/** Runs the app lock while its setting is on. The app starts locked if the setting is on at mount. */
export function useAppLock(): AppLock {
  const services = useServices();
  const { screenCaptureProtection } = services;
  const isEnabled = useSetting('biometricLock');
  const [appLock] = useState(() => createAppLock(services, isEnabled));

  useEffect(() => (isEnabled ? appLock.observeAppState() : undefined), [appLock, isEnabled]);

  // The system takes the app switcher's snapshot before JavaScript can render the lock screen.
  useEffect(() => {
    if (!isEnabled) return;
    // A rejection has no remedy, and the rest of the lock works without the protection.
    const setProtection = (isProtected: boolean): void =>
      void screenCaptureProtection.setEnabled(isProtected).catch(() => undefined);
    setProtection(true);
    return () => setProtection(false);
  }, [isEnabled, screenCaptureProtection]);

  return appLock;
}
