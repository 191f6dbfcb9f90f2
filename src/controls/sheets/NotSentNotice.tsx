import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useIsEngineOffline } from '@/queries/useEngineQuery';
import { Notice } from '@/ui/feedback/Notice';
import { MESSAGE_ICONS, type Message } from '@/ui/feedback/toast';

/** Why a sheet's control cannot be sent, or was not sent. */
export function NotSentNotice({ message }: { message: Message | null }): ReactElement | null {
  if (useIsEngineOffline()) {
    return (
      <Notice
        icon={WifiOff}
        tone="warning"
        title="Offline"
        detail="Nothing can be sent without a network."
      />
    );
  }
  return message && <Notice {...message} icon={MESSAGE_ICONS[message.tone]} />;
}
