import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState, type ReactElement } from 'react';
import { describeAuthenticationFailure } from '@/components/describeAuthenticationFailure';
import { useUpdateSettings } from '@/components/useUpdateSettings';
import { useServices } from '@/services/ServicesContext';
import { useSetting } from '@/session/SessionContext';
import { SwitchRow } from '@/ui/rows/ListRow';
import { showToast } from '@/ui/feedback/toast';

/** Returns the generic name until the phone has reported its method, or if it cannot. */
function useBiometricMethodName(): string {
  const { biometrics } = useServices();
  const [methodName, setMethodName] = useState('biometrics');
  useEffect(() => {
    biometrics.getMethodName().then(setMethodName, () => undefined);
  }, [biometrics]);
  return methodName;
}

export function AppLockRow(): ReactElement {
  const { biometrics } = useServices();
  const updateSettings = useUpdateSettings();
  const isEnabled = useSetting('biometricLock');
  const methodName = useBiometricMethodName();

  // Turning the lock on authenticates too, which proves that the operator can open it again.
  async function changeLock(biometricLock: boolean): Promise<void> {
    if (biometrics.isPromptOpen()) return;
    const result = await biometrics.authenticateOwner(
      `Turn ${biometricLock ? 'on' : 'off'} the app lock`,
    );
    if (result === 'success') {
      updateSettings({ biometricLock });
      return;
    }
    const { cause, help } = describeAuthenticationFailure(result);
    showToast({ tone: 'warning', title: `Not changed: ${cause}`, detail: help });
  }

  return (
    <SwitchRow
      icon={methodName === 'Face ID' ? ScanFace : FingerprintPattern}
      label={`Require ${methodName} to open`}
      isOn={isEnabled}
      onChange={(isOn) => void changeLock(isOn)}
    />
  );
}
