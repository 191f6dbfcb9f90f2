import { createStore, type StoreApi } from 'zustand';
import type { AppState, AuthenticationResult, Services } from '@/services/Services';

/**
 * Android's passcode prompt is another activity, which reports success just before the app becomes
 * active again. A longer delay means that the operator left the app.
 */
const MAX_RESUME_DELAY_MS = 2000;

interface AppLockState {
  isLocked: boolean;
  /** The result of the last attempt to unlock, or null if none has finished since locking. */
  unlockResult: AuthenticationResult | null;
}

export interface AppLock {
  store: StoreApi<AppLockState>;
  /** Opens the system prompt, and unlocks if it succeeds. Does nothing while a prompt is open. */
  requestUnlock: () => Promise<void>;
  /** Starts locking whenever the app enters the background. Returns the function that stops it. */
  observeAppState: () => () => void;
}

export function createAppLock(
  { appState, biometrics }: Services,
  isInitiallyLocked: boolean,
): AppLock {
  const store = createStore<AppLockState>(() => ({
    isLocked: isInitiallyLocked,
    unlockResult: null,
  }));
  /** The prompt opens by itself once per launch or return from the background. */
  let isPromptDue = isInitiallyLocked;
  /** Either the prompt or the operator can have caused it, so the prompt's result decides. */
  let hasBackgroundedDuringPrompt = false;
  /** Set when a prompt succeeds in the background: the app locks if it resumes after this time. */
  let resumeDeadline = Infinity;

  function lockApp({ shouldPrompt }: { shouldPrompt: boolean }): void {
    isPromptDue = shouldPrompt;
    store.setState({ isLocked: true, unlockResult: null });
  }

  async function requestUnlock(): Promise<void> {
    if (biometrics.isPromptOpen()) return;
    isPromptDue = false;
    const unlockResult = await biometrics.authenticateOwner('Unlock Trading Dashboard');
    store.setState({ isLocked: unlockResult !== 'success', unlockResult });
  }

  function openPromptIfDue(): void {
    if (isPromptDue && appState.getState() === 'active') void requestUnlock();
  }

  function handleAppState(state: AppState): void {
    if (state === 'background') {
      if (biometrics.isPromptOpen()) hasBackgroundedDuringPrompt = true;
      else lockApp({ shouldPrompt: true });
      return;
    }
    if (Date.now() > resumeDeadline) lockApp({ shouldPrompt: true });
    resumeDeadline = Infinity;
    openPromptIfDue();
  }

  function handlePromptResult(result: AuthenticationResult): void {
    if (!hasBackgroundedDuringPrompt) return;
    hasBackgroundedDuringPrompt = false;
    if (result !== 'success') {
      lockApp({ shouldPrompt: false });
    } else if (appState.getState() === 'background') {
      resumeDeadline = Date.now() + MAX_RESUME_DELAY_MS;
    }
  }

  function observeAppState(): () => void {
    const unsubscribeAppState = appState.subscribe(handleAppState);
    const unsubscribeResults = biometrics.subscribeToResults(handlePromptResult);
    openPromptIfDue();
    return () => {
      unsubscribeAppState();
      unsubscribeResults();
    };
  }

  return { store, requestUnlock, observeAppState };
}
