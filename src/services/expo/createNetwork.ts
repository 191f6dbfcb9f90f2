import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';
import type { AppState, NetworkState, Observable } from '../Services';

export function createNetwork(appState: Observable<AppState>): Observable<NetworkState> {
  // By default NetInfo polls a Google URL on iOS. This call must precede any other use.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const store = createStore<NetworkState>(() => 'online');
  // `isInternetReachable` is false on a LAN without internet access, where the engine still answers.
  NetInfo.addEventListener(({ isConnected }) =>
    store.setState(isConnected === false ? 'offline' : 'online'),
  );
  // iOS delivers no network events to an app in the background.
  appState.subscribe((state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return store;
}
