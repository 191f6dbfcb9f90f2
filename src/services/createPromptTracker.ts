import type { AuthenticationResult, Biometrics } from './Services';

interface PromptTracker extends Pick<Biometrics, 'isPromptOpen' | 'subscribeToResults'> {
  /** Counts the prompt as open until `showPrompt` settles. A rejection is the result `failed`. */
  trackPrompt: (showPrompt: () => Promise<AuthenticationResult>) => Promise<AuthenticationResult>;
}

/** Lets the app lock observe every biometric prompt, including those that a control opens. */
export function createPromptTracker(): PromptTracker {
  const listeners = new Set<(result: AuthenticationResult) => void>();
  let openPromptCount = 0;

  return {
    isPromptOpen: () => openPromptCount > 0,
    subscribeToResults(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async trackPrompt(showPrompt) {
      openPromptCount += 1;
      const result = await showPrompt().catch(() => 'failed' as const);
      openPromptCount -= 1;
      for (const listener of listeners) listener(result);
      return result;
    },
  };
}
