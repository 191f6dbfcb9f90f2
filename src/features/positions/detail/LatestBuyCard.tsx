import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckResultIcons } from '@/components/CheckResultIcons';
import { PagingFooter } from '@/components/list/PagingFooter';
import { QueryContent } from '@/components/query/QueryContent';
import { getSignalHref } from '@/components/routes';
import { getExcerpt } from '@/format/matches';
import { formatConfidence } from '@/format/numbers';
import { formatTimestamp } from '@/format/time';
import { findLatestBuySignal } from '@/model/history/activity';
import { describeCheckResults } from '@/model/history/checklist';
import { getSignalKey, type Signal } from '@/model/api/signal';
import { useSignals, type FeedQuery } from '@/queries/feedQueries';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { layoutStyles } from '@/ui/layoutStyles';
import { RowPressable } from '@/ui/buttons/RowPressable';
import { TextSkeleton } from '@/ui/feedback/Skeleton';
import { Text } from '@/ui/Text';
import { MutedContext } from '@/ui/theme';
import { useToday } from '@/ui/useClockValue';

const TITLE = 'Latest BUY signal';

function BuySignalCard({ title, signal }: { title: string; signal: Signal }): ReactElement {
  const router = useRouter();
  const time = formatTimestamp(signal.createdAt, useToday());
  const reason = getExcerpt(signal.reason) || 'No reason given';
  const checkSummary = describeCheckResults(signal.checks);
  const confidence = `Confidence ${formatConfidence(signal.confidence)}`;

  return (
    <RowPressable
      aria-label={[title, time, reason, checkSummary, confidence].join(', ')}
      onPress={() => router.navigate(getSignalHref(getSignalKey(signal)))}
    >
      <Card>
        <View style={layoutStyles.spreadRow}>
          <Text variant="heading">{title}</Text>
          <View style={layoutStyles.row}>
            <Text variant="caption" tone="secondary" isTabular>
              {time}
            </Text>
            <Icon icon={ChevronRight} tone="secondary" size={18} />
          </View>
        </View>
        <Text>{reason}</Text>
        <View style={layoutStyles.spreadRow}>
          <View style={[layoutStyles.row, layoutStyles.shrink]}>
            <CheckResultIcons checks={signal.checks} />
            <Text variant="caption" tone="secondary" style={layoutStyles.shrink}>
              {checkSummary}
            </Text>
          </View>
          <Text variant="caption" tone="secondary">
            {confidence}
          </Text>
        </View>
      </Card>
    </RowPressable>
  );
}

function describeAbsence(symbol: string, { data, paging }: FeedQuery<Signal>): string {
  if (paging.hasMore) return 'None among the signals loaded so far.';
  if (data?.invalidCount) return 'None among the signals that could be read.';
  return `The engine lists no BUY signal for ${symbol}.`;
}

function NoBuySignal({
  symbol,
  query,
}: {
  symbol: string;
  query: FeedQuery<Signal>;
}): ReactElement {
  return (
    <QueryContent
      query={query}
      subject="BUY signals"
      skeleton={
        <>
          <TextSkeleton variant="body" width="85%" />
          <TextSkeleton variant="caption" width="55%" />
        </>
      }
    >
      {() => (
        <View>
          <Text tone="secondary">{describeAbsence(symbol, query)}</Text>
          <PagingFooter paging={query.paging} label="Search older signals" />
        </View>
      )}
    </QueryContent>
  );
}

interface LatestBuyCardProps {
  symbol: string;
  /** The symbol's signals, of every action. */
  signals: FeedQuery<Signal>;
}

export function LatestBuyCard({ symbol, signals }: LatestBuyCardProps): ReactElement {
  // Each scan can add an IGNORE, so the BUY of an older position is many pages back.
  const needsBuyFilter =
    signals.paging.hasMore && !findLatestBuySignal(symbol, signals.data?.items);
  const buySignals = useSignals({ symbol, action: 'BUY' }, { isEnabled: needsBuyFilter });
  const query = needsBuyFilter ? buySignals : signals;
  const signal = findLatestBuySignal(symbol, query.data?.items);

  if (signal) {
    // An unreadable row can be a later BUY.
    const title = query.data?.invalidCount ? 'Latest readable BUY signal' : TITLE;
    return (
      <MutedContext value={!query.isFresh}>
        <BuySignalCard title={title} signal={signal} />
      </MutedContext>
    );
  }
  return (
    <Card>
      <Text role="heading" variant="heading">
        {TITLE}
      </Text>
      {/* The timeline below gives the cause of this failure, and its remedy. */}
      {signals.error && !signals.data ? (
        <Text tone="secondary">Unknown until the signals load.</Text>
      ) : (
        <NoBuySignal symbol={symbol} query={query} />
      )}
    </Card>
  );
}
