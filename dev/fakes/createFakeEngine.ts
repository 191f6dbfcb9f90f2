import {
  createLogEntry,
  createOrder,
  createScanActivity,
  describeFill,
} from '@/engine/demo/activityFixtures';
import { createReadOnlyClient } from '@/engine/demo/createDemoClient';
import { createDemoData, SCAN_INTERVAL_MS } from '@/engine/demo/createDemoData';
import { createRandom } from '@/engine/demo/createRandom';
import type { DemoData, Holding } from '@/engine/demo/DemoData';
import { getSignedValue, getUnrealizedPnl } from '@/engine/demo/derivedFigures';
import type { EngineClient } from '@/engine/EngineClient';
import { roundToCents } from '@/model/figures/arithmetic';
import type { ControlAction } from '@/model/api/control';
import { isWorkingOrder, type Order } from '@/model/api/order';

const FILL_INTERVAL_MS = 900;
const PRICE_INTERVAL_MS = 2000;
const MAX_PRICE_STEP_RATIO = 0.001;

export interface FakeEngineOptions {
  liveAllowed: boolean;
  pricesMove: boolean;
  /** The broker rejects the closing order for this symbol. */
  unclosableSymbol: string | null;
}

export interface FakeEngine extends EngineClient {
  /** Mutable, so that a test can set up the engine's state. */
  data: DemoData;
}

/** The demo account with working controls. It has no timers: each call advances it to the present. */
export function createFakeEngine(getOptions: () => FakeEngineOptions): FakeEngine {
  const data = createDemoData(Date.now());
  const random = createRandom(1_234_567);
  const closingOrders = new Map<Holding, { order: Order; fillTime: number }>();
  let lastId = 1000;
  let lastPriceTime = Date.now();

  function addLogEntry(...fields: Parameters<typeof createLogEntry>[2]): void {
    data.logs.unshift(createLogEntry(`l_${++lastId}`, Date.now(), fields));
  }

  function runScan(): void {
    const { signals, logs } = createScanActivity(++lastId, Date.now(), random);
    data.signals.unshift(...signals);
    data.logs.unshift(...logs);
    data.status.lastScanAt = Date.now();
    if (data.status.state === 'running') data.status.nextScanAt = Date.now() + SCAN_INTERVAL_MS;
  }

  function submitClosingOrder(holding: Holding, index: number): void {
    const { symbol, qty } = holding;
    const side = holding.side === 'long' ? 'sell' : 'buy';
    const order = createOrder(`o_${++lastId}`, Date.now(), { symbol, qty, side });
    data.orders.unshift(order);
    if (symbol === getOptions().unclosableSymbol) {
      order.status = 'rejected';
      addLogEntry('error', 'order', `Order for ${qty} ${symbol} rejected`, 'Trading halted');
    } else {
      closingOrders.set(holding, { order, fillTime: Date.now() + (index + 1) * FILL_INTERVAL_MS });
    }
  }

  function flattenPositions(): void {
    const retainedOrders = [...closingOrders.values()].map(({ order }) => order);
    for (const order of data.orders.filter(isWorkingOrder)) {
      if (!retainedOrders.includes(order)) order.status = 'canceled';
    }
    data.holdings.filter((holding) => !closingOrders.has(holding)).forEach(submitClosingOrder);
  }

  function fillClosingOrder(holding: Holding, order: Order): void {
    const { symbol, qty, lastPrice } = holding;
    Object.assign(order, { status: 'filled', filledQty: qty, filledAvgPrice: lastPrice });
    closingOrders.delete(holding);
    data.cash += getSignedValue(holding);
    data.todayTradePnls.push(getUnrealizedPnl(holding));
    data.holdings = data.holdings.filter((other) => other !== holding);
    addLogEntry('info', 'order', describeFill(order.side, qty, symbol, lastPrice), 'Flatten all');
  }

  function movePrices(): void {
    lastPriceTime = Date.now();
    for (const holding of data.holdings) {
      const stepRatio = (random() * 2 - 1) * MAX_PRICE_STEP_RATIO;
      holding.lastPrice = roundToCents(holding.lastPrice * (1 + stepRatio));
    }
  }

  function advanceToPresent(): DemoData {
    const now = Date.now();
    const { liveAllowed, pricesMove } = getOptions();
    data.status.liveAllowedByBackend = liveAllowed;
    for (const [holding, { order, fillTime }] of closingOrders) {
      if (now >= fillTime) fillClosingOrder(holding, order);
    }
    if (pricesMove && now - lastPriceTime >= PRICE_INTERVAL_MS) movePrices();
    if (data.status.state === 'running' && now >= (data.status.nextScanAt ?? Infinity)) runScan();
    return data;
  }

  const controlEffects: Record<ControlAction, () => void> = {
    start: () =>
      Object.assign(data.status, { state: 'running', nextScanAt: Date.now() + SCAN_INTERVAL_MS }),
    stop: () => Object.assign(data.status, { state: 'stopped', nextScanAt: null }),
    scan: runScan,
    paper: () => Object.assign(data.status, { mode: 'paper' }),
    live: () => Object.assign(data.status, { mode: 'live' }),
    flatten: flattenPositions,
  };

  return {
    ...createReadOnlyClient(advanceToPresent),
    data,
    sendControl(action) {
      advanceToPresent();
      if (action === 'live' && !data.status.liveAllowedByBackend) {
        return Promise.resolve({ status: 'rejected', message: 'Live trading is not enabled.' });
      }
      addLogEntry('info', 'control', `Accepted ${action}`, 'Requested from the app');
      controlEffects[action]();
      return Promise.resolve({ status: 'accepted', message: null });
    },
  };
}
