import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { QueryPlaceholder } from '@/components/query/QueryContent';
import { useRouteParameter } from '@/components/routes';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { StackScreen } from '@/components/screen/StackScreen';
import { useStatus } from '@/queries/engineQueries';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { MutedContext } from '@/ui/theme';
import { SignalDetail, SignalDetailSkeleton } from './SignalDetail';
import { useSignal } from './useSignal';

function SignalContent({ signalKey }: { signalKey: string }): ReactElement {
  const router = useRouter();
  const { signal, query } = useSignal(signalKey);

  if (signal) return <SignalDetail signal={signal} />;
  if (!query.data) {
    const skeleton = <SignalDetailSkeleton />;
    return <QueryPlaceholder query={query} subject="Signal" skeleton={skeleton} isFullScreen />;
  }
  return (
    <EmptyState
      icon={SearchX}
      title="Signal not found"
      help="It is not among this account’s recent signals."
      action={{ label: 'View signals', onPress: () => router.dismissTo('/signals') }}
    />
  );
}

export function SignalScreen(): ReactElement {
  const signalKey = useRouteParameter('signalKey');
  // A signal never changes and is not polled, so it is stale only when the connection is.
  const { data: status, staleDataTime } = useStatus();

  return (
    <StackScreen title="Signal" staleDataTime={staleDataTime}>
      <MutedContext value={staleDataTime !== null}>
        <ScreenScrollView>
          {/* Paper and live are different accounts, so a new mode discards the retained signal. */}
          <SignalContent key={`${status?.mode ?? ''}|${signalKey}`} signalKey={signalKey} />
        </ScreenScrollView>
      </MutedContext>
    </StackScreen>
  );
}
