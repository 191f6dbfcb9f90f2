import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PositionTotals } from '@/components/PositionTotals';
import { QueryList } from '@/components/query/QueryList';
import { formatDecimal } from '@/format/numbers';
import { countRows, type Keyed, type List } from '@/model/parsing/list';
import type { Position } from '@/model/api/position';
import { assignPositionKeys } from '@/model/positions/positionKeys';
import { sortPositions } from '@/model/positions/positionSort';
import type { EngineQuery } from '@/queries/useEngineQuery';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { layoutStyles } from '@/ui/layoutStyles';
import { TextSkeleton } from '@/ui/feedback/Skeleton';
import { Text } from '@/ui/Text';
import { MIN_TOUCH_SIZE } from '@/ui/tokens';
import { AllocationBar, AllocationBarSkeleton } from './AllocationBar';
import { PositionRow } from './PositionRow';
import { RowSkeletons } from './RowSkeletons';
import { SortButton, type SortProps } from './SortButton';

function renderPositionRow({
  item: { key, item },
}: ListRenderItemInfo<Keyed<Position>>): ReactElement {
  return <PositionRow positionKey={key} {...item} />;
}

function ListHeader({ list, ...sortProps }: SortProps & { list: List<Position> }): ReactElement {
  return (
    <View>
      <Card>
        <PositionTotals positions={list} />
        <AllocationBar positions={list.items} />
      </Card>
      <View style={[layoutStyles.spreadRow, styles.sortRow]}>
        <Text variant="caption" tone="secondary" isTabular>
          {formatDecimal(countRows(list), 0)} open
        </Text>
        <SortButton {...sortProps} />
      </View>
    </View>
  );
}

function ListSkeleton(): ReactElement {
  return (
    <View>
      <Card>
        <PositionTotals />
        <AllocationBarSkeleton />
      </Card>
      <View style={[layoutStyles.spreadRow, styles.sortRow]}>
        <TextSkeleton variant="caption" width={44} />
        <TextSkeleton variant="caption" width={96} />
      </View>
      <RowSkeletons />
    </View>
  );
}

interface PositionListProps extends SortProps {
  positions: EngineQuery<List<Position>>;
}

export function PositionList({ positions, sort, onSortChange }: PositionListProps): ReactElement {
  const router = useRouter();
  const list = positions.data;

  return (
    <QueryList
      query={positions}
      subject="Positions"
      rows={sortPositions(assignPositionKeys(list?.items ?? []), sort)}
      renderItem={renderPositionRow}
      ItemSeparatorComponent={Divider}
      // Otherwise the list would scroll to follow its first visible row when the order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      header={
        list &&
        countRows(list) > 0 && <ListHeader list={list} sort={sort} onSortChange={onSortChange} />
      }
      skeleton={<ListSkeleton />}
      emptyState={
        <EmptyState
          icon={Layers}
          title="No open positions"
          help="Positions appear here when an order fills."
          action={{ label: 'View signals', onPress: () => router.navigate('/signals') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  sortRow: { minHeight: MIN_TOUCH_SIZE, marginTop: 4, alignContent: 'center' },
});
