import { useRoute, type Href } from 'expo-router';
import { getValueAtPath } from '@/model/parsing/validation';

// Identifiers are query parameters, because a symbol such as BRK/B is not a path segment.

export function getPositionHref(positionKey: string): Href {
  return { pathname: '/position', params: { positionKey } };
}

export function getOrderHref(orderKey: string): Href {
  return { pathname: '/order', params: { orderKey } };
}

export function getSignalHref(signalKey: string): Href {
  return { pathname: '/signal', params: { signalKey } };
}

export function getActivityHref(symbol: string): Href {
  return { pathname: '/activity', params: { symbol } };
}

/** Returns "" for an absent parameter. `useLocalSearchParams` would decode `%41` a second time. */
export function useRouteParameter(name: string): string {
  const value = getValueAtPath(useRoute().params, [name]);
  return typeof value === 'string' ? value : '';
}
