import type { ReactElement } from 'react';
import type { SignalAction } from '@/model/api/signal';
import { Chip } from '@/ui/Chip';
import type { Tone } from '@/ui/theme';

export const SIGNAL_ACTION_TONES: Record<SignalAction, Tone> = {
  BUY: 'positive',
  EXIT: 'accent',
  IGNORE: 'secondary',
};

export function SignalActionChip({ action }: { action: SignalAction }): ReactElement {
  return <Chip label={action} tone={SIGNAL_ACTION_TONES[action]} />;
}
