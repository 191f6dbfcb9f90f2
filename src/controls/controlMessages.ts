import {
  describeAuthenticationFailure,
  type FailureDescription,
} from '@/components/describeAuthenticationFailure';
import type { ControlAction } from '@/model/api/control';
import type { Message } from '@/ui/feedback/toast';
import type { NotSentReason } from './checkConfirmation';
import type { ControlRequest } from './ControlRequest';

const MAX_LISTED_SYMBOL_COUNT = 12;

export const ACTION_LABELS: Record<ControlAction, string> = {
  start: 'Start',
  stop: 'Stop',
  scan: 'Run scan',
  paper: 'Switch to paper',
  flatten: 'Flatten all',
  live: 'Request live mode',
};

const REQUEST_NAMES: Record<ControlAction, string> = {
  ...ACTION_LABELS,
  scan: 'Scan',
  flatten: 'Flatten',
  live: 'Live mode',
};

export function describeRequest({ action, status, message }: ControlRequest): Message {
  const name = REQUEST_NAMES[action];
  const detail = message ?? undefined;
  switch (status) {
    case 'pending':
      return { tone: 'accent', title: `${name} pending` };
    case 'accepted':
      return { tone: 'positive', title: `${name} accepted`, detail };
    case 'confirmed':
      return { tone: 'positive', title: `${name} confirmed` };
    case 'rejected':
      return { tone: 'negative', title: `${name} rejected`, detail };
    case 'failed':
      return {
        tone: 'warning',
        title: `${name}: state unknown`,
        detail: `It may have run. ${detail ?? ''}`,
      };
    case 'demo':
      return { tone: 'accent', title: 'Demo: nothing was sent' };
  }
}

function getNotSentCause(reason: NotSentReason): FailureDescription {
  switch (reason) {
    case 'offline':
      return { cause: 'the phone is offline' };
    case 'sheetClosed':
      return { cause: 'canceled' };
    case 'suspended':
      return { cause: 'the app was in the background', help: 'Confirm again to send it.' };
    case 'modeChanged':
      return { cause: 'mode changed', help: 'Check the mode above, then confirm again.' };
    case 'statusUnavailable':
      return { cause: 'status unavailable', help: 'The engine’s mode could not be checked.' };
    case 'liveNotAllowed':
      return { cause: 'live trading not allowed', help: 'That can only be changed on the engine.' };
    default:
      return describeAuthenticationFailure(reason);
  }
}

export function describeNotSentReason(reason: NotSentReason): Message {
  const { cause, help } = getNotSentCause(reason);
  return { tone: 'warning', title: `Not sent: ${cause}`, detail: help };
}

/** For example "AAPL · NVDA · 3 more". */
export function formatSymbolList(items: readonly { symbol: string }[]): string {
  const symbols = items.slice(0, MAX_LISTED_SYMBOL_COUNT).map((item) => item.symbol);
  const omittedCount = items.length - symbols.length;
  return [...symbols, ...(omittedCount > 0 ? [`${omittedCount} more`] : [])].join(' · ');
}
