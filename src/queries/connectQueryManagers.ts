import { focusManager, onlineManager } from '@tanstack/react-query';
import type { AppState, NetworkState, Services } from '@/services/Services';
import type { Session } from '@/session/Session';

/** Restricts polling to the foreground with a network. Returns the function that disconnects. */
export function connectQueryManagers(
  { appState, network }: Services,
  { polling }: Session,
): () => void {
  function applyAppState(state: AppState): void {
    // `inactive` counts as the foreground: the screen is still visible under a system prompt.
    const isForeground = state !== 'background';
    if (isForeground && !focusManager.isFocused()) polling.setState({ isTokenRejected: false });
    focusManager.setFocused(isForeground);
  }

  function applyNetworkState(state: NetworkState): void {
    onlineManager.setOnline(state === 'online');
  }

  applyAppState(appState.getState());
  applyNetworkState(network.getState());
  const unsubscribeAppState = appState.subscribe(applyAppState);
  const unsubscribeNetwork = network.subscribe(applyNetworkState);
  return () => {
    unsubscribeAppState();
    unsubscribeNetwork();
  };
}
