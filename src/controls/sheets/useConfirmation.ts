import { useEffect, useState } from 'react';
import type { ControlAction } from '@/model/api/control';
import type { TradingMode } from '@/model/api/status';
import { useStatus } from '@/queries/engineQueries';
import { announceMessage, showToast, type Message } from '@/ui/feedback/toast';
import type { Confirmation } from '../checkConfirmation';
import { useController, useIsActionPending } from '../ControllerProvider';
import { describeNotSentReason } from '../controlMessages';

export interface ConfirmationSheetProps {
  isOpen: boolean;
  onSending: () => void;
  onCancel: () => void;
}

interface SheetConfirmation {
  /** The last known mode, which the sheet shows. */
  mode: TradingMode | null;
  isPending: boolean;
  /** Why the last confirmation was not sent. */
  notSentMessage: Message | null;
  confirm: (options?: Pick<Confirmation, 'shouldStopFirst'>) => Promise<void>;
}

export function useConfirmation(
  action: ControlAction,
  { isOpen, onSending }: ConfirmationSheetProps,
): SheetConfirmation {
  const controller = useController();
  const isPending = useIsActionPending(action);
  const mode = useStatus().data?.mode ?? null;
  const [notSentMessage, setNotSentMessage] = useState<Message | null>(null);

  // The operator can miss a change of mode while the sheet is open. So a confirmation is for the
  // first mode shown, until the sheet has said "mode changed".
  const [acknowledgedMode, setAcknowledgedMode] = useState(mode);
  if (acknowledgedMode === null && mode !== null) setAcknowledgedMode(mode);

  const [abortController] = useState(() => new AbortController());
  useEffect(() => {
    if (!isOpen) return;
    return () => abortController.abort();
  }, [isOpen, abortController]);

  const confirm: SheetConfirmation['confirm'] = async (options) => {
    const abortSignal = abortController.signal;
    const result = await controller.confirm({
      ...options,
      action,
      mode: acknowledgedMode,
      abortSignal,
    });
    if (result === 'duplicate') return;
    if (result === 'sending') {
      if (!abortSignal.aborted) onSending();
      return;
    }
    const message = describeNotSentReason(result);
    if (abortSignal.aborted) {
      showToast(message);
      return;
    }
    if (result === 'modeChanged') setAcknowledgedMode(controller.getLastKnownMode());
    setNotSentMessage(message);
    announceMessage(message);
  };

  return { mode, isPending, notSentMessage, confirm };
}
