import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSessionActions } from '@/session/SessionContext';
import { Button } from '@/ui/buttons/Button';
import { Notice } from '@/ui/feedback/Notice';
import { Sheet, SheetHeader } from '@/ui/sheet/Sheet';

interface ForgetSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Confirms Forget. It names no engine, because it also opens on the lock screen. */
export function ForgetSheet({ isOpen, onClose }: ForgetSheetProps): ReactElement {
  const { forget } = useSessionActions();
  const confirmForget = (): void => {
    onClose();
    void forget();
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label="Forget">
      <SheetHeader
        title="Forget this engine?"
        description="Its address, token and cached data will be deleted from this phone. You’ll need the token to connect again."
      />
      <Notice
        icon={Info}
        tone="primary"
        title="This doesn’t stop the engine"
        detail="It can keep trading, and positions stay open."
      />
      <View>
        <Button label="Forget engine" variant="destructive" onPress={confirmForget} />
        <Button label="Cancel" variant="plain" onPress={onClose} />
      </View>
    </Sheet>
  );
}
