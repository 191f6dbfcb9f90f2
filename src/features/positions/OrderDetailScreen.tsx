import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityLink } from '@/components/activity/ActivityLink';
import { InvalidRowsNotice } from '@/components/query/EngineErrorViews';
import { QueryContent } from '@/components/query/QueryContent';
import { useRouteParameter } from '@/components/routes';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { StackScreen } from '@/components/screen/StackScreen';
import type { List } from '@/model/parsing/list';
import { findOrder, type Order } from '@/model/api/order';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { OrderFigures, OrderFiguresSkeleton } from './detail/OrderFigures';
import { useOrderQuery } from './detail/useOrderQuery';

function OrderDetail({
  orders,
  orderKey,
}: {
  orders: List<Order>;
  orderKey: string;
}): ReactElement {
  const order = findOrder(orders.items, orderKey);
  if (!order) {
    return (
      <>
        <InvalidRowsNotice list={orders} />
        <EmptyState
          icon={SearchX}
          title="Order not found"
          help={
            orders.invalidCount > 0
              ? 'It may be in a row that could not be read.'
              : 'It is not in the engine’s last response. Check its status with your broker.'
          }
        />
      </>
    );
  }
  return (
    <>
      <OrderFigures order={order} />
      <ActivityLink symbol={order.symbol} />
    </>
  );
}

export function OrderDetailScreen(): ReactElement {
  const orderKey = useRouteParameter('orderKey');
  const orders = useOrderQuery(orderKey);
  return (
    <StackScreen title="Order" staleDataTime={orders.staleDataTime}>
      <ScreenScrollView>
        <QueryContent
          query={orders}
          subject="Order"
          skeleton={<OrderFiguresSkeleton />}
          isFullScreen
          style={styles.content}
        >
          {(list) => <OrderDetail orders={list} orderKey={orderKey} />}
        </QueryContent>
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
