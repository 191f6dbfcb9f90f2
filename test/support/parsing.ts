import { parseResponse } from '@/engine/endpoints';
import { parseJson } from '@/engine/http/parseJson';
import { describeProblem } from '@/model/parsing/validation';
import {
  createAccount,
  createLogEntry,
  createOrder,
  createPerformance,
  createPosition,
  createRisk,
  createSignal,
  createStatus,
} from './builders';

/** The message of each problem in `body`, whether it rejects the response or only some rows. */
export function getProblems(endpoint, body) {
  try {
    return (parseResponse(endpoint, body).problems ?? []).map(describeProblem);
  } catch (error) {
    return error.details.problems.map(describeProblem);
  }
}

/** Decodes `body` with `field` set to `literal`, which can be text that JSON does not allow. */
export function setJsonLiteral(body: object, field: string, literal: string) {
  return parseJson(
    JSON.stringify({ ...body, [field]: '<literal>' }).replace('"<literal>"', literal),
  );
}

export const parseStatus = (fields) => parseResponse('status', createStatus(fields));
export const parseAccount = (fields) => parseResponse('account', createAccount(fields));
export const parseRisk = (fields) => parseResponse('risk', createRisk(fields));
export const parsePerformance = (fields) => parseResponse('performance', createPerformance(fields));
export const parsePosition = (fields) =>
  parseResponse('positions', [createPosition(fields)]).items[0];
export const parseOrder = (fields) => parseResponse('orders', [createOrder(fields)]).items[0];
export const parseSignal = (fields) => parseResponse('signals', [createSignal(fields)]).items[0];
export const parseLogEntry = (fields) => parseResponse('logs', [createLogEntry(fields)]).items[0];
