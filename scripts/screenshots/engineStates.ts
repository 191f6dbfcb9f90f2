import type { MockEngine } from '@dev/mock-engine/createMockEngine';

const HOUR_MS = 3_600_000;
const LONG_SYMBOL = 'BERKSHIRE.HATHAWAY.CLASS.A.270115C700000';
const LONG_MESSAGE = 'The broker refused the order because trading is halted. '.repeat(360);

export function clearData({ data }: MockEngine): void {
  Object.assign(data, { holdings: [], orders: [], signals: [], logs: [] });
  Object.assign(data, { tradingDays: [], todayTradePnls: [], previousCloseEquity: data.cash });
}

/** Nine-digit amounts, a 40-character symbol and a 20,000-character message. */
export function setExtremeValues({ data }: MockEngine): void {
  data.cash = 123_456_789.01;
  data.previousCloseEquity = 987_654_321.09;
  for (const day of data.tradingDays) day.tradePnls = day.tradePnls.map((pnl) => pnl * 54_321);
  const size = { symbol: LONG_SYMBOL, qty: 1234.567891 };
  Object.assign(data.holdings[1] ?? {}, size, { avgPrice: 712_345.67, lastPrice: 612_345.67 });
  Object.assign(data.orders[0] ?? {}, size, { limitPrice: 712_345.67 });
  Object.assign(data.signals[0] ?? {}, { symbol: LONG_SYMBOL, reason: LONG_MESSAGE });
  Object.assign(data.logs[0] ?? {}, { message: LONG_MESSAGE, reason: `NVDA ${LONG_MESSAGE}` });
}

/** Uses 82% of the daily loss limit. */
export function setDailyLossWarning({ data }: MockEngine): void {
  data.previousCloseEquity = 106_022.17;
}

export function setEngineError({ data }: MockEngine): void {
  data.status.state = 'error';
  data.previousCloseEquity = 107_000;
}

export function setOverdueScan({ data }: MockEngine): void {
  data.status.lastScanAt = Date.now() - HOUR_MS;
  // The fake engine catches up with `nextScanAt` only while its state is "running".
  Object.assign(data.status, { state: 'scanning', nextScanAt: data.status.lastScanAt });
}
