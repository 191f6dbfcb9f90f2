import { AppState as NativeAppState } from 'react-native';
import { createStore } from 'zustand';
import type { AppState, Observable } from '../Services';

function toAppState(status: string | null | undefined): AppState {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export function createAppState(): Observable<AppState> {
  const store = createStore<AppState>(() => toAppState(NativeAppState.currentState));
  NativeAppState.addEventListener('change', (status) => store.setState(toAppState(status)));
  return store;
}
