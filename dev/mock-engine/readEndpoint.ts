import type { ReadEndpoint } from '@/engine/endpoints';
import type { EngineClient } from '@/engine/EngineClient';
import type { Page } from '@/model/parsing/list';
import { LOG_LEVELS } from '@/model/api/logEntry';
import { SIGNAL_ACTIONS } from '@/model/api/signal';

const DEFAULT_RANGE_DAYS = 30;
export const TIME_FIELD_PATTERN = /^(t|ts|asOf|serverTime|\w+At)$/;

type Query = Partial<Record<string, string>>;

function getPageBody({ items, nextCursor }: Page<unknown>): object {
  return { items, nextCursor };
}

async function getBody(
  client: EngineClient,
  endpoint: ReadEndpoint,
  query: Query,
): Promise<object> {
  const { cursor, symbol, q, category } = query;
  switch (endpoint) {
    case 'status':
      return client.getStatus();
    case 'account':
      return client.getAccount();
    case 'positions':
      return (await client.getPositions()).items;
    case 'orders':
      return (await client.getOrders(query.status === 'open' ? 'open' : 'all')).items;
    case 'signals': {
      const action = SIGNAL_ACTIONS.find((value) => value === query.action);
      return getPageBody(await client.getSignals({ action, symbol, cursor }));
    }
    case 'risk':
      return client.getRisk();
    case 'performance':
      return client.getPerformance(Number(query.days) || DEFAULT_RANGE_DAYS);
    case 'logs': {
      const level = LOG_LEVELS.find((value) => value === query.level);
      return getPageBody(await client.getLogs({ q, level, category, cursor }));
    }
  }
}

/** Returns the endpoint's response body as JSON text in the API's canonical format. */
export async function readEndpoint(
  client: EngineClient,
  endpoint: ReadEndpoint,
  query: Query,
): Promise<string> {
  return JSON.stringify(await getBody(client, endpoint, query), (key, value: unknown) =>
    typeof value === 'number' && TIME_FIELD_PATTERN.test(key)
      ? new Date(value).toISOString()
      : value,
  );
}
