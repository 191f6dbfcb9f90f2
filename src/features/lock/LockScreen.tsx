import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, type ReactElement } from 'react';
import { describeAuthenticationFailure } from '@/components/describeAuthenticationFailure';
import { ForgetButton } from '@/components/ForgetButton';
import type { AuthenticationResult } from '@/services/Services';
import { Button } from '@/ui/buttons/Button';
import { MessageScreen } from '@/ui/feedback/MessageScreen';
import { Notice } from '@/ui/feedback/Notice';
import { SheetHost } from '@/ui/sheet/SheetHost';
import { announceMessage, MESSAGE_ICONS, type Message } from '@/ui/feedback/toast';

/** After these results no prompt can succeed until the phone's settings change. */
const PERMANENT_FAILURES = new Set<AuthenticationResult | null>([
  'noPasscode',
  'notEnrolled',
  'noHardware',
]);

interface LockScreenProps {
  unlockResult: AuthenticationResult | null;
  onUnlock: () => void;
}

function describeUnlockFailure(result: AuthenticationResult | null): Message | null {
  if (result === null || result === 'success' || result === 'canceled') return null;
  const { cause, help } = describeAuthenticationFailure(result);
  return { tone: 'warning', title: `Still locked: ${cause}`, detail: help };
}

export function LockScreen({ unlockResult, onUnlock }: LockScreenProps): ReactElement {
  const failureMessage = describeUnlockFailure(unlockResult);
  useEffect(() => {
    if (failureMessage) announceMessage(failureMessage);
  }, [failureMessage]);

  return (
    <SheetHost>
      <MessageScreen
        icon={LockKeyhole}
        tone="accent"
        title="Locked"
        help="Unlock to see your account and controls."
      >
        {failureMessage && <Notice {...failureMessage} icon={MESSAGE_ICONS[failureMessage.tone]} />}
        <Button label="Unlock" onPress={onUnlock} />
        {PERMANENT_FAILURES.has(unlockResult) && <ForgetButton />}
      </MessageScreen>
    </SheetHost>
  );
}
