import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '@/model/settings';
import type { SessionActions, SessionState, SessionStore } from './createSessionStore';
import type { Session } from './Session';

export const SessionStoreContext = createContext<SessionStore | null>(null);

/** Provided to the private routes, which exist only while there is a session. */
export const SessionContext = createContext<Session | null>(null);

function useSessionStore(): SessionStore {
  const store = use(SessionStoreContext);
  if (!store) throw new Error('useSessionStore requires a SessionStoreContext provider.');
  return store;
}

export function useSessionState<Value>(select: (state: SessionState) => Value): Value {
  return useStore(useSessionStore(), select);
}

export function useSessionActions(): SessionActions {
  return useSessionStore().actions;
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useSessionState((state) => state.settings[name]);
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider.');
  return session;
}
