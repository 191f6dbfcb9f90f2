import type { List } from '@/model/parsing/list';
import { findOrder, type Order } from '@/model/api/order';
import { useOrders } from '@/queries/engineQueries';
import type { EngineQuery } from '@/queries/useEngineQuery';

type OrdersQuery = EngineQuery<List<Order>>;

function containsOrder({ data }: OrdersQuery, orderKey: string): boolean {
  return data !== undefined && findOrder(data.items, orderKey) !== undefined;
}

/**
 * The most recent list that contains the order, or the full list if neither does. The open list
 * drops an order when it fills, and an engine can limit the full list to its recent orders.
 */
export function useOrderQuery(orderKey: string): OrdersQuery {
  const allOrders = useOrders('all');
  const isInAllOrders = containsOrder(allOrders, orderKey);
  const needsOpenOrders = !(isInAllOrders && allOrders.isFresh);
  const openOrders = useOrders('open', { isEnabled: needsOpenOrders });

  if (!needsOpenOrders || !containsOrder(openOrders, orderKey)) return allOrders;
  if (!isInAllOrders) return openOrders;
  const isOpenListNewer =
    (openOrders.staleDataTime ?? Infinity) > (allOrders.staleDataTime ?? Infinity);
  return isOpenListNewer ? openOrders : allOrders;
}
