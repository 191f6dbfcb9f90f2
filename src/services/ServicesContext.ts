import { createContext, use, useSyncExternalStore } from 'react';
import type { AppState, Services } from './Services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}

export function useIsOffline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.getState) === 'offline';
}

export function useAppState(): AppState {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.getState);
}
