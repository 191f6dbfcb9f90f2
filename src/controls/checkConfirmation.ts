import type { ControlAction } from '@/model/api/control';
import { canIncreaseRisk, requiresBiometrics } from '@/model/controlRules';
import type { EngineStatus, TradingMode } from '@/model/api/status';
import { readCurrentStatus } from '@/queries/readCurrentStatus';
import type { AuthenticationResult, Services } from '@/services/Services';
import { queryKeys } from '@/session/queryKeys';
import type { Session } from '@/session/Session';

/** What the operator confirmed on a sheet. */
export interface Confirmation {
  action: ControlAction;
  /** The mode that the sheet showed. Null if it was unknown. */
  mode: TradingMode | null;
  /** "Also stop the engine" on the Flatten sheet. */
  shouldStopFirst?: boolean;
  /** Aborts when the sheet closes. A control that has not been sent by then is never sent. */
  abortSignal: AbortSignal;
}

export type NotSentReason =
  | 'offline'
  | 'sheetClosed'
  | 'suspended'
  | 'modeChanged'
  | 'statusUnavailable'
  | 'liveNotAllowed'
  | Exclude<AuthenticationResult, 'success'>;

export interface ControlContext {
  session: Pick<Session, 'kind' | 'client' | 'queryClient'>;
  services: Pick<Services, 'appState' | 'biometrics' | 'network' | 'createId'>;
}

export function getLastKnownStatus({ session }: ControlContext): EngineStatus | undefined {
  return session.queryClient.getQueryData(queryKeys.status);
}

/** The synchronous checks. They run again after every wait. */
function checkCurrentState(
  context: ControlContext,
  { action, mode, abortSignal }: Confirmation,
): NotSentReason | null {
  if (abortSignal.aborted) return 'sheetClosed';
  if (context.services.network.getState() === 'offline') return 'offline';
  if (action === 'stop' || action === 'paper') return null;
  // An unknown mode does not block Flatten: it is needed most when the engine's status is broken.
  if (action === 'flatten' && mode === null) return null;
  return getLastKnownStatus(context)?.mode === mode ? null : 'modeChanged';
}

/** Returns why `confirmation` must not be sent, or null if it can be sent now. */
export async function checkConfirmation(
  context: ControlContext,
  confirmation: Confirmation,
): Promise<NotSentReason | null> {
  const { action, mode, abortSignal } = confirmation;
  if (!canIncreaseRisk(action)) return checkCurrentState(context, confirmation);

  const status = await readCurrentStatus(context.session, abortSignal).catch(() => null);
  const reason = checkCurrentState(context, confirmation);
  if (reason) return reason;
  if (context.services.appState.getState() === 'background') return 'suspended';
  if (!status) return 'statusUnavailable';
  if (action === 'live' && !status.liveAllowedByBackend) return 'liveNotAllowed';
  if (!requiresBiometrics(action, mode)) return null;

  const result = await context.services.biometrics.authenticateStrongly(
    'Confirm trading with real money',
  );
  return result === 'success' ? checkCurrentState(context, confirmation) : result;
}
