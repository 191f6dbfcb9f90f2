import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { describeEngineError } from '@/engine/describeEngineError';
import type { EngineError } from '@/engine/EngineError';
import { formatTimestamp } from '@/format/time';
import { useConnectionProblem } from '@/queries/useConnectionProblem';
import { useIsEngineOffline, type EngineQuery } from '@/queries/useEngineQuery';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { SkeletonGroup } from '@/ui/feedback/Skeleton';
import { Text } from '@/ui/Text';
import { MutedContext } from '@/ui/theme';
import { OPACITY, SPACING } from '@/ui/tokens';
import { useToday } from '@/ui/useClockValue';
import { ErrorNotice, ErrorState } from './EngineErrorViews';
import { useDescribeError } from './useDescribeError';

/** True if the connection banner already gives the cause of `error`. */
function useIsCoveredByBanner(error: EngineError): boolean {
  const problem = useConnectionProblem();
  const isEndpointSpecific = describeEngineError(error).remedy === 'checkEngine';
  return problem === 'offline' || (problem?.kind === error.kind && !isEndpointSpecific);
}

interface QueryErrorProps {
  query: EngineQuery<unknown>;
  error: EngineError;
  /** Rendered instead when the banner already gives the cause. */
  fallback?: ReactNode;
}

function QueryErrorNotice({ query, error, fallback }: QueryErrorProps): ReactNode {
  const today = useToday();
  const describeError = useDescribeError();
  if (useIsCoveredByBanner(error)) return fallback;
  const { detail } = describeError(error);
  const { staleDataTime } = query;
  const suffix =
    staleDataTime === null ? '' : `\nLast updated ${formatTimestamp(staleDataTime, today)}`;
  return <ErrorNotice error={error} onRetry={query.refetch} detail={`${detail}${suffix}`} />;
}

/** Explains why the data of `query` is stale, if its last read failed. */
export function StaleDataNotice({ query }: { query: EngineQuery<unknown> }): ReactNode {
  return query.error && <QueryErrorNotice query={query} error={query.error} />;
}

function QueryErrorState({ query, error, fallback }: QueryErrorProps): ReactNode {
  return useIsCoveredByBanner(error) ? (
    fallback
  ) : (
    <ErrorState error={error} onRetry={query.refetch} />
  );
}

interface QueryPlaceholderProps {
  query: EngineQuery<unknown>;
  /** What the query reads, such as "Account". */
  subject: string;
  skeleton: ReactNode;
  /** The query supplies a whole screen, not a card. */
  isFullScreen?: boolean;
  /** Lays out a card's "not loaded" message, which by default stands alone. */
  renderNotLoaded?: (message: ReactElement) => ReactElement;
}

/** The loading, offline or error state of a query that has no data. */
export function QueryPlaceholder({
  query,
  subject,
  skeleton,
  isFullScreen,
  renderNotLoaded,
}: QueryPlaceholderProps): ReactElement {
  const isOffline = useIsEngineOffline();
  const { error } = query;
  const title = `${subject} not loaded`;

  if (!error && !isOffline)
    return <SkeletonGroup style={styles.skeleton}>{skeleton}</SkeletonGroup>;
  if (isFullScreen) {
    if (error && !isOffline) {
      const fallback = (
        <EmptyState icon={CloudOff} title={title} help="This loads once the app can connect." />
      );
      return <QueryErrorState query={query} error={error} fallback={fallback} />;
    }
    return (
      <EmptyState icon={WifiOff} title={title} help="This loads when the phone is back online." />
    );
  }
  const text = <Text tone="secondary">{title}</Text>;
  const message = renderNotLoaded?.(text) ?? text;
  return error ? <QueryErrorNotice query={query} error={error} fallback={message} /> : message;
}

interface QueryContentProps<Data> extends QueryPlaceholderProps {
  query: EngineQuery<Data>;
  style?: StyleProp<ViewStyle>;
  children: (data: Data) => ReactNode;
}

/** Shows a query in each of its states. Stale data is muted, and a previous filter's data dimmed. */
export function QueryContent<Data>({
  style,
  children,
  ...placeholderProps
}: QueryContentProps<Data>): ReactElement {
  const { query } = placeholderProps;
  return (
    <View
      aria-busy={query.isPreviousData}
      style={[styles.content, style, query.isPreviousData && styles.dimmed]}
    >
      {query.data === undefined ? (
        <QueryPlaceholder {...placeholderProps} />
      ) : (
        <MutedContext value={query.staleDataTime !== null}>
          <StaleDataNotice query={query} />
          {children(query.data)}
        </MutedContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.cardGap },
  skeleton: { flexGrow: 1, gap: SPACING.cardGap },
  dimmed: { opacity: OPACITY.dimmed },
});
