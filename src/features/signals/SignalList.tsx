import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DayHeadingSkeleton } from '@/components/list/DayHeading';
import { FeedList } from '@/components/list/FeedList';
import { getBlockingSummary } from '@/model/history/blockingCriteria';
import { getCheckLabel } from '@/model/history/checklist';
import type { Signal } from '@/model/api/signal';
import type { FeedQuery } from '@/queries/feedQueries';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { Skeleton } from '@/ui/feedback/Skeleton';
import { RADIUS } from '@/ui/tokens';
import { BLOCKING_CARD_HEIGHT, BlockingCriteriaCard } from './BlockingCriteriaCard';
import { NoSignalsState } from './NoSignalsState';
import { SignalRow, SignalRowSkeleton } from './SignalRow';

const SKELETON_ROW_COUNT = 5;

function SignalListSkeleton(): ReactElement {
  return (
    <View>
      <Skeleton height={BLOCKING_CARD_HEIGHT} radius={RADIUS.card} />
      <DayHeadingSkeleton />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <SignalRowSkeleton key={index} />
      ))}
    </View>
  );
}

function renderSignal(signal: Signal, isLastOfDay: boolean): ReactElement {
  return <SignalRow signal={signal} hasDivider={!isLastOfDay} />;
}

/** `query` with `items` as its complete result, so that the list agrees with a criterion's count. */
function restrictQuery(query: FeedQuery<Signal>, items: Signal[]): FeedQuery<Signal> {
  return {
    ...query,
    data: query.data && { ...query.data, items },
    filter: {},
    paging: { ...query.paging, hasMore: false },
  };
}

interface SignalListProps {
  query: FeedQuery<Signal>;
  onClearFilter: () => void;
}

export function SignalList({ query, onClearFilter }: SignalListProps): ReactElement {
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const summary = getBlockingSummary(query.data?.items ?? []);
  const hasSample = summary.sampleSize > 0;
  const criterion = hasSample ? summary.criteria.find(({ key }) => key === selectedKey) : undefined;

  return (
    <FeedList
      query={criterion ? restrictQuery(query, criterion.signals) : query}
      subject="Signals"
      pluralNoun="signals"
      header={
        hasSample && (
          <BlockingCriteriaCard
            summary={summary}
            selectedCriterion={criterion}
            onSelect={setSelectedKey}
          />
        )
      }
      renderItem={renderSignal}
      skeleton={<SignalListSkeleton />}
      emptyState={
        criterion ? (
          <EmptyState
            icon={CircleCheck}
            title={`${getCheckLabel(criterion.key)} blocked nothing`}
            help="None of these ignored signals failed it."
          />
        ) : (
          <NoSignalsState />
        )
      }
      onClearFilter={onClearFilter}
    />
  );
}
