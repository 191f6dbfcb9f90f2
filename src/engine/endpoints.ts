import { accountSchema, type Account } from '@/model/api/account';
import { controlResponseSchema, type ControlResponse } from '@/model/api/control';
import { validateList, validatePage, type List, type Page } from '@/model/parsing/list';
import { logEntrySchema, type LogEntry } from '@/model/api/logEntry';
import { orderSchema, type Order } from '@/model/api/order';
import { performanceSchema, type PerformanceStats } from '@/model/api/performance';
import { positionSchema, type Position } from '@/model/api/position';
import { riskSchema, type RiskSnapshot } from '@/model/api/risk';
import { signalSchema, type Signal } from '@/model/api/signal';
import { statusSchema, type EngineStatus } from '@/model/api/status';
import { validateValue, type ValidationResult } from '@/model/parsing/validation';
import { EngineError } from './EngineError';

export const READ_ENDPOINTS = [
  'status',
  'account',
  'positions',
  'orders',
  'signals',
  'risk',
  'performance',
  'logs',
] as const;

export type ReadEndpoint = (typeof READ_ENDPOINTS)[number];

export interface EndpointModels {
  status: EngineStatus;
  account: Account;
  positions: List<Position>;
  orders: List<Order>;
  signals: Page<Signal>;
  risk: RiskSnapshot;
  performance: PerformanceStats;
  logs: Page<LogEntry>;
  control: ControlResponse;
}

const VALIDATORS: {
  [Endpoint in keyof EndpointModels]: (json: unknown) => ValidationResult<EndpointModels[Endpoint]>;
} = {
  status: (json) => validateValue(statusSchema, json),
  account: (json) => validateValue(accountSchema, json),
  positions: (json) => validateList(positionSchema, json),
  orders: (json) => validateList(orderSchema, json),
  signals: (json) => validatePage(signalSchema, json),
  risk: (json) => validateValue(riskSchema, json),
  performance: (json) => validateValue(performanceSchema, json),
  logs: (json) => validatePage(logEntrySchema, json),
  control: (json) => validateValue(controlResponseSchema, json),
};

/** Converts a response body to its model, or throws a `malformed` EngineError. */
export function parseResponse<Endpoint extends keyof EndpointModels>(
  endpoint: Endpoint,
  json: unknown,
): EndpointModels[Endpoint] {
  const result = VALIDATORS[endpoint](json);
  if (!result.isValid) throw new EngineError('malformed', { problems: result.problems });
  return result.value;
}
