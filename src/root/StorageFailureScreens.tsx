import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useTransition, type ReactElement } from 'react';
import { ForgetButton } from '@/components/ForgetButton';
import { useSessionActions } from '@/session/SessionContext';
import { Button } from '@/ui/buttons/Button';
import { MessageScreen } from '@/ui/feedback/MessageScreen';
import { SheetHost } from '@/ui/sheet/SheetHost';
import { showToast } from '@/ui/feedback/toast';

/** `attempt` resolves to whether it succeeded. A failure leaves the same screen, so a toast says so. */
function useRetry(attempt: () => Promise<boolean>): { isPending: boolean; retry: () => void } {
  const [isPending, startTransition] = useTransition();
  const retry = (): void =>
    startTransition(async () => {
      if (await attempt()) return;
      showToast({
        tone: 'warning',
        title: 'That didn’t work',
        detail: 'Restart the phone, then try again.',
      });
    });
  return { isPending, retry };
}

/** Replaces Welcome, which would suggest that nothing is stored. */
export function LoadFailureScreen(): ReactElement {
  const { isPending, retry } = useRetry(useSessionActions().load);
  return (
    <SheetHost>
      <MessageScreen
        icon={KeyRound}
        tone="warning"
        title="Couldn’t open your saved connection"
        help="The phone’s storage or keychain could not be read. Nothing was erased, and your engine is not affected."
      >
        <Button label="Retry" isPending={isPending} onPress={retry} />
        <ForgetButton isDisabled={isPending} />
      </MessageScreen>
    </SheetHost>
  );
}

/** Replaces Welcome, which would suggest that everything was deleted. */
export function ForgetFailureScreen(): ReactElement {
  const { isPending, retry } = useRetry(useSessionActions().forget);
  return (
    <MessageScreen
      icon={Trash}
      tone="negative"
      title="Forget didn’t finish"
      help="The token or cached data may still be on this phone. If this keeps failing, revoke the token on your engine."
    >
      <Button label="Retry" isPending={isPending} onPress={retry} />
    </MessageScreen>
  );
}
