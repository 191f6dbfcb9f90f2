import { useQuery } from '@tanstack/react-query';
import { useSession } from '@/session/SessionContext';
import { defineAccountQuery } from './queryDefinitions';

/** The account's currency, or null until the account has been read once. Never polls. */
export function useCurrency(): string | null {
  const session = useSession();
  const { data } = useQuery({
    ...defineAccountQuery(session.client),
    select: (account) => account.currency,
    staleTime: Infinity,
    refetchOnMount: false,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
  return data ?? null;
}
