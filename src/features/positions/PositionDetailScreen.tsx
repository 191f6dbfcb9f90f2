import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { QueryContent } from '@/components/query/QueryContent';
import { useRouteParameter } from '@/components/routes';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { StackScreen } from '@/components/screen/StackScreen';
import { findPosition, parsePositionSymbol } from '@/model/positions/positionKeys';
import { usePositions, useStatus } from '@/queries/engineQueries';
import { useActivity } from '@/queries/useActivity';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { LatestBuyCard } from './detail/LatestBuyCard';
import { MissingPosition } from './detail/MissingPosition';
import { PositionFigures } from './detail/PositionFigures';
import { RecentActivity } from './detail/RecentActivity';

/** True if the mode differs from the first one that the caller saw. */
function useHasModeChanged(): boolean {
  const mode = useStatus().data?.mode;
  const [initialMode, setInitialMode] = useState(mode);
  if (mode && !initialMode) setInitialMode(mode);
  return mode !== undefined && mode !== initialMode;
}

/** A component of its own, so that a price change does not render the timeline. */
function TradeHistory({ symbol, isLong }: { symbol: string; isLong: boolean }): ReactElement {
  const activity = useActivity(symbol);
  return (
    <>
      {isLong && <LatestBuyCard symbol={symbol} signals={activity.sources.signals} />}
      <RecentActivity symbol={symbol} activity={activity} />
    </>
  );
}

function PositionDetail({
  positionKey,
  symbol,
}: {
  positionKey: string;
  symbol: string;
}): ReactElement {
  const positions = usePositions();
  const hasModeChanged = useHasModeChanged();
  const position = positions.data && findPosition(positions.data.items, positionKey);

  return (
    <StackScreen title={symbol} staleDataTime={positions.staleDataTime}>
      <ScreenScrollView>
        <QueryContent
          query={positions}
          subject="Position"
          skeleton={<PositionFigures />}
          isFullScreen
        >
          {(list) =>
            position ? (
              <PositionFigures position={position} />
            ) : (
              <MissingPosition
                positions={list}
                isFresh={positions.isFresh}
                hasModeChanged={hasModeChanged}
              />
            )
          }
        </QueryContent>
        <TradeHistory symbol={symbol} isLong={position?.side === 'long'} />
      </ScreenScrollView>
    </StackScreen>
  );
}

export function PositionDetailScreen(): ReactElement {
  const positionKey = useRouteParameter('positionKey');
  const symbol = parsePositionSymbol(positionKey);
  if (symbol !== null)
    return <PositionDetail key={positionKey} positionKey={positionKey} symbol={symbol} />;
  return (
    <StackScreen title="Position">
      <EmptyState
        icon={SearchX}
        title="No position in this link"
        help="Open one from the Positions tab."
      />
    </StackScreen>
  );
}
