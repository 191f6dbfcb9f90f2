import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryList } from '@/components/query/QueryList';
import { formatCount } from '@/format/numbers';
import type { OrderFilter } from '@/model/api/filters';
import { countRows, type List } from '@/model/parsing/list';
import { assignOrderKeys, type Order } from '@/model/api/order';
import type { EngineQuery } from '@/queries/useEngineQuery';
import { Divider } from '@/ui/Divider';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { layoutStyles } from '@/ui/layoutStyles';
import { PillGroup } from '@/ui/inputs/PillGroup';
import type { SelectOption } from '@/ui/inputs/SelectOption';
import { Text } from '@/ui/Text';
import { useToday } from '@/ui/useClockValue';
import { OrderRow } from './OrderRow';
import { RowSkeletons } from './RowSkeletons';

const FILTER_OPTIONS: SelectOption<OrderFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'open', label: 'Open' },
];

interface FilterProps {
  filter: OrderFilter;
  onFilterChange: (filter: OrderFilter) => void;
}

function NoOrders({ filter, onFilterChange }: FilterProps): ReactElement {
  return filter === 'open' ? (
    <EmptyState
      icon={ArrowLeftRight}
      title="No open orders"
      help="Nothing is waiting to be filled."
      action={{ label: 'Show all orders', onPress: () => onFilterChange('all') }}
    />
  ) : (
    <EmptyState
      icon={ArrowLeftRight}
      title="No orders yet"
      help="Orders appear here when the engine places them."
    />
  );
}

interface OrderListProps extends FilterProps {
  orders: EngineQuery<List<Order>>;
}

export function OrderList({ orders, filter, onFilterChange }: OrderListProps): ReactElement {
  const today = useToday();
  const { data: list, isPreviousData } = orders;

  return (
    <>
      <View style={[layoutStyles.spreadRow, layoutStyles.screenMargin, styles.filterRow]}>
        <PillGroup
          label="Order status"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={onFilterChange}
        />
        {list && !isPreviousData && (
          <Text variant="caption" tone="secondary" isTabular>
            {formatCount(countRows(list), 'order')}
          </Text>
        )}
      </View>
      <QueryList
        // Each filter starts at the top of its list.
        key={filter}
        query={orders}
        subject="Orders"
        rows={assignOrderKeys(list?.items ?? [])}
        renderItem={({ item: { key, item } }) => (
          <OrderRow orderKey={key} today={today} {...item} />
        )}
        ItemSeparatorComponent={Divider}
        // At the top of the list, a new order scrolls into view.
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: 1 }}
        skeleton={<RowSkeletons />}
        emptyState={!isPreviousData && <NoOrders filter={filter} onFilterChange={onFilterChange} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A pill's touch target extends 5 pt above its background.
  filterRow: { marginTop: -5 },
});
