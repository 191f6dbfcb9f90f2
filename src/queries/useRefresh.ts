import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { useSession } from '@/session/SessionContext';

interface Refresh {
  isRefreshing: boolean;
  refresh: () => void;
}

/** A refresh that the operator requests. It reads everything visible, and ends a 401's pause. */
export function useRefresh(): Refresh {
  const { queryClient, polling } = useSession();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    if (onlineManager.isOnline()) polling.setState({ isTokenRejected: false });
    setIsRefreshing(true);
    void queryClient.refetchQueries({ type: 'active' }).then(() => setIsRefreshing(false));
  }

  return { isRefreshing, refresh };
}
