import fc from 'fast-check';
import { describeEngineError } from '@/engine/describeEngineError';
import { EngineError } from '@/engine/EngineError';
import { createHttpClient } from '@/engine/http/createHttpClient';
import { formatAmount, formatPrice } from '@/format/currency';
import { formatPercent, formatQuantity } from '@/format/numbers';
import { formatEnumValue } from '@/format/text';
import { formatTimestamp, formatTradingDate } from '@/format/time';
import { getDailyLoss } from '@/model/figures/dailyLoss';
import * as displayChecks from '@/model/figures/displayChecks';
import { sumPositions } from '@/model/positions/positionTotals';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { TIME_FIELD_PATTERN } from '@dev/mock-engine/readEndpoint';
import * as builders from '@test/support/builders';
import { createInProcessTarget } from '@test/support/httpTargets';

const NOW = Date.UTC(2026, 0, 5);

// The builders use the current time, and a seed reproduces a run only on the same input.
jest.useFakeTimers({ now: NOW });

const ENDPOINTS = [
  { endpoint: 'status', body: builders.createStatus(), read: (client) => client.getStatus() },
  {
    endpoint: 'account',
    body: builders.createAccount(),
    read: (client) => client.getAccount(),
    deriveFigures: displayChecks.getDailyPnlPercent,
  },
  {
    endpoint: 'positions',
    body: [builders.createPosition(), builders.createPosition({ side: 'short' })],
    read: (client) => client.getPositions(),
    deriveFigures: (list) => [
      sumPositions(list, 'marketValue'),
      list.items.map(displayChecks.checkUnrealizedPnlPercent),
    ],
  },
  { endpoint: 'orders', body: [builders.createOrder()], read: (client) => client.getOrders('all') },
  {
    endpoint: 'signals',
    body: builders.createPage(
      [builders.createSignal({ checks: [builders.createCheck()] })],
      'next',
    ),
    read: (client) => client.getSignals({}),
  },
  {
    endpoint: 'risk',
    body: builders.createRisk(),
    read: (client) => client.getRisk(),
    deriveFigures: (risk) => [getDailyLoss(risk), displayChecks.getExposurePercent(risk, 10_100)],
  },
  {
    endpoint: 'performance',
    body: builders.createPerformance(),
    read: (client) => client.getPerformance(30),
    deriveFigures: (stats) => [
      displayChecks.checkWinRate(stats),
      displayChecks.checkProfitFactor(stats),
      displayChecks.checkExpectancy(stats),
    ],
  },
  {
    endpoint: 'logs',
    body: builders.createPage([builders.createLogEntry()]),
    read: (client) => client.getLogs({}),
  },
  {
    endpoint: 'control',
    body: { status: 'accepted', message: 'OK' },
    read: (client) => client.sendControl('stop', 'r_1'),
  },
];

function listPaths(value, path = []) {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [path, ...entries.flatMap(([key, child]) => listPaths(child, [...path, key]))];
}

function replaceAtPath(value, [key, ...path], replacement) {
  if (key === undefined) return replacement;
  if (typeof value !== 'object' || value === null) return value;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAtPath(value[key], path, replacement);
  return copy;
}

const replacementArbitrary = fc.oneof(
  // JSON.stringify drops a field that is undefined.
  fc.constantFrom(undefined, null),
  fc.constantFrom('', 'n/a', '0E-8', true, 0, -1, Number.MIN_VALUE, Number.MAX_VALUE, [], {}),
  fc.double(),
  fc.double({ noNaN: true, noDefaultInfinity: true }).map(String),
  fc.date({ noInvalidDate: true }),
  fc.jsonValue({ maxDepth: 2 }),
);

function createMutatedTextArbitrary(body) {
  const mutation = fc.tuple(fc.constantFrom(...listPaths(body)), replacementArbitrary);
  const mutatedText = fc.array(mutation, { minLength: 1, maxLength: 3 }).map((mutations) => {
    const mutatedBody = mutations.reduce(
      (value, [path, replacement]) => replaceAtPath(value, path, replacement),
      body,
    );
    return JSON.stringify(mutatedBody) ?? '';
  });
  const text = JSON.stringify(body);
  const truncatedText = fc.nat(text.length - 1).map((length) => text.slice(0, length));
  return fc.oneof({ arbitrary: mutatedText, weight: 9 }, truncatedText);
}

/** Formats each leaf of `value` in every way in which a screen can. */
function formatLeaves(value, field = '') {
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).flatMap(([key, child]) => formatLeaves(child, key));
  }
  if (field === 'date') return [formatTradingDate(value, NOW)];
  if (typeof value === 'string') return [formatEnumValue(value), value];
  if (typeof value !== 'number') return [String(value)];
  if (TIME_FIELD_PATTERN.test(field)) return [formatTimestamp(value, NOW)];
  return [
    String(value),
    formatAmount(value, 'USD'),
    formatPrice(value, 'USD'),
    formatQuantity(value),
    formatPercent(value),
  ];
}

describe.each(ENDPOINTS)(
  'a mutated $endpoint response',
  ({ endpoint, body, read, deriveFigures }) => {
    function assertProperty(checkResult) {
      const engine = createMockEngine();
      const client = createHttpClient(createInProcessTarget(engine));
      const property = fc.asyncProperty(createMutatedTextArbitrary(body), async (text) => {
        engine.setResponse(endpoint, text);
        checkResult(
          await read(client).then(
            (model) => ({ model }),
            (error) => ({ error }),
          ),
        );
      });
      return fc.assert(property, { seed: 20_260_105, numRuns: 500 });
    }

    // The client reports an unexpected exception as `unreachable`, so the kind is checked too.
    test('gives a model or a malformed-data error', () =>
      assertProperty(({ model, error }) => {
        if (model) return;
        expect(error).toBeInstanceOf(EngineError);
        expect(error.kind).toBe('malformed');
      }));

    test('is never shown as NaN, Infinity, undefined or Invalid Date', () =>
      assertProperty(({ model, error }) => {
        const content = model
          ? [model, deriveFigures?.(model) ?? null]
          : describeEngineError(error);
        expect(formatLeaves(content).join(' ')).not.toMatch(
          /NaN|Infinity|∞|undefined|Invalid Date/,
        );
      }));
  },
);
