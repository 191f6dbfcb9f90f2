import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabScreen } from '@/components/screen/TabScreen';
import type { OrderFilter } from '@/model/api/filters';
import type { PositionSort } from '@/model/positions/positionSort';
import { useOrders, usePositions } from '@/queries/engineQueries';
import { SegmentedControl } from '@/ui/inputs/SegmentedControl';
import type { SelectOption } from '@/ui/inputs/SelectOption';
import { SPACING } from '@/ui/tokens';
import { OrderList } from './list/OrderList';
import { PositionList } from './list/PositionList';

type Segment = 'positions' | 'orders';

const SEGMENT_OPTIONS: SelectOption<Segment>[] = [
  { value: 'positions', label: 'Positions' },
  { value: 'orders', label: 'Orders' },
];

export function PositionsScreen(): ReactElement {
  const [segment, setSegment] = useState<Segment>('positions');
  const [sort, setSort] = useState<PositionSort>('marketValue');
  const [orderFilter, setOrderFilter] = useState<OrderFilter>('all');
  const positions = usePositions({ isEnabled: segment === 'positions' });
  const orders = useOrders(orderFilter, { isEnabled: segment === 'orders' });
  const { staleDataTime } = segment === 'positions' ? positions : orders;

  return (
    <TabScreen title="Positions" staleDataTime={staleDataTime}>
      <View style={styles.segments}>
        <SegmentedControl
          label="List"
          options={SEGMENT_OPTIONS}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'positions' ? (
        <PositionList positions={positions} sort={sort} onSortChange={setSort} />
      ) : (
        <OrderList orders={orders} filter={orderFilter} onFilterChange={setOrderFilter} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: SPACING.screenMargin, marginBottom: SPACING.cardGap },
});
