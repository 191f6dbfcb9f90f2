import { useStore } from 'zustand';
import { EngineError } from '@/engine/EngineError';
import { useSession } from '@/session/SessionContext';
import { useStatus } from './engineQueries';
import { useIsEngineOffline } from './useEngineQuery';

const TOKEN_REJECTED_ERROR = new EngineError('unauthorized', { httpStatus: 401 });

/** The problem that affects the whole connection rather than one endpoint, or null. */
export function useConnectionProblem(): 'offline' | EngineError | null {
  const isOffline = useIsEngineOffline();
  const isTokenRejected = useStore(useSession().polling, (polling) => polling.isTokenRejected);
  const statusError = useStatus().error;
  if (isOffline) return 'offline';
  return isTokenRejected ? TOKEN_REJECTED_ERROR : statusError;
}
