import { accountSchema } from '@/model/account';
import { controlResponseSchema } from '@/model/control';
import { validateList, validatePage } from '@/model/list';
import { logEntrySchema } from '@/model/logEntry';
import { orderSchema } from '@/model/order';
import { performanceSchema } from '@/model/performance';
import { positionSchema } from '@/model/position';
import { riskSchema } from '@/model/risk';
import { signalSchema } from '@/model/signal';
import { statusSchema } from '@/model/status';
import { validateValue, type ValidationResult } from '@/model/validation';
import type { EngineClient } from '../EngineClient';
import { EngineError } from '../EngineError';
import { CONTROL_TIMEOUT_MS, READ_TIMEOUT_MS } from '../limits';
import { sendRequest, type HttpRequest, type HttpTarget } from './sendRequest';

function getValidValue<Value>(result: ValidationResult<Value>): Value {
  if (!result.isValid) throw new EngineError('malformed', { problems: result.problems });
  return result.value;
}

export function createHttpClient(target: HttpTarget): EngineClient {
  async function getJson(
    path: string,
    abortSignal?: AbortSignal,
    query?: HttpRequest['query'],
  ): Promise<unknown> {
    const request = { path, query, abortSignal, timeoutMs: READ_TIMEOUT_MS };
    return (await sendRequest(target, request)).json;
  }

  return {
    async getStatus(abortSignal) {
      return getValidValue(validateValue(statusSchema, await getJson('/status', abortSignal)));
    },
    async getAccount(abortSignal) {
      return getValidValue(validateValue(accountSchema, await getJson('/account', abortSignal)));
    },
    async getPositions(abortSignal) {
      return getValidValue(validateList(positionSchema, await getJson('/positions', abortSignal)));
    },
    async getOrders(status, abortSignal) {
      const json = await getJson('/orders', abortSignal, { status });
      return getValidValue(validateList(orderSchema, json));
    },
    async getSignals(request, abortSignal) {
      const json = await getJson('/signals', abortSignal, { ...request });
      return getValidValue(validatePage(signalSchema, json));
    },
    async getRisk(abortSignal) {
      return getValidValue(validateValue(riskSchema, await getJson('/risk', abortSignal)));
    },
    async getPerformance(days, abortSignal) {
      const json = await getJson('/performance', abortSignal, { days: String(days) });
      return getValidValue(validateValue(performanceSchema, json));
    },
    async getLogs(request, abortSignal) {
      const json = await getJson('/logs', abortSignal, { ...request });
      return getValidValue(validatePage(logEntrySchema, json));
    },
    async sendControl(action, requestId) {
      const { json } = await sendRequest(target, {
        path: `/control/${action}`,
        body: { requestId },
        timeoutMs: CONTROL_TIMEOUT_MS,
      });
      return getValidValue(validateValue(controlResponseSchema, json));
    },
  };
}
