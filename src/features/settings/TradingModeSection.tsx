import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useControl } from '@/controls/useControl';
import type { DisabledReason } from '@/model/controlRules';
import { useSession } from '@/session/SessionContext';
import { ListRow } from '@/ui/rows/ListRow';
import { ListSection } from '@/ui/rows/ListSection';

function describeAvailability(disabledReason: DisabledReason | null): string {
  switch (disabledReason) {
    case 'liveNotAllowed':
      return 'Your engine does not allow live trading. That can only be changed on the engine.';
    case 'alreadyLive':
      return 'Your engine is already trading with real money. Switch to paper is on Dashboard.';
    case 'offline':
      return 'Live mode can’t be requested without a network.';
    case 'statusUnavailable':
      return 'Live mode needs a fresh status from your engine.';
    default:
      return 'Live mode trades real money. You’ll confirm with biometrics before anything is sent.';
  }
}

export function TradingModeSection(): ReactElement {
  const { label, disabledReason, isDisabled, isPending, onPress } = useControl('live');
  const isDemo = useSession().kind === 'demo';
  const footnote = isDemo
    ? 'The demo has no live mode. It needs your own engine, set up to allow live trading.'
    : describeAvailability(disabledReason);

  return (
    <ListSection title="Trading mode" footnote={footnote}>
      <ListRow
        icon={Zap}
        label={label}
        isDisabled={isDisabled}
        isPending={isPending}
        onPress={onPress}
      />
    </ListSection>
  );
}
