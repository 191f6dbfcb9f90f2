/** Each builder returns a valid response body in the API's canonical format. */

function getCurrentTime() {
  return new Date().toISOString();
}

export function createStatus(fields = {}) {
  const now = getCurrentTime();
  return {
    state: 'running',
    mode: 'paper',
    liveAllowedByBackend: false,
    version: '1.0.0',
    lastScanAt: now,
    serverTime: now,
    ...fields,
  };
}

export function createAccount(fields = {}) {
  return {
    equity: 10_100,
    cash: 4000,
    buyingPower: 8000,
    dailyPnl: 100,
    dailyPnlPct: 1,
    currency: 'USD',
    asOf: getCurrentTime(),
    ...fields,
  };
}

export function createPosition(fields = {}) {
  return {
    symbol: 'AAPL',
    qty: 10,
    side: 'long',
    avgPrice: 100,
    lastPrice: 110,
    marketValue: 1100,
    unrealizedPnl: 100,
    unrealizedPnlPct: 10,
    ...fields,
  };
}

export function createOrder(fields = {}) {
  return {
    id: 'o_1',
    symbol: 'AAPL',
    side: 'buy',
    type: 'limit',
    qty: 10,
    filledQty: 0,
    limitPrice: 99.5,
    status: 'new',
    submittedAt: getCurrentTime(),
    ...fields,
  };
}

export function createCheck(fields = {}) {
  return { key: 'rsi', result: 'pass', value: '58.3', note: null, ...fields };
}

export function createSignal(fields = {}) {
  return {
    id: 's_1',
    symbol: 'AAPL',
    action: 'BUY',
    confidence: 80,
    reason: 'Breakout on volume',
    createdAt: getCurrentTime(),
    checks: [],
    ...fields,
  };
}

export function createRisk(fields = {}) {
  return {
    exposure: 5050,
    exposurePct: 50,
    dailyLossLimit: 1000,
    dailyLossUsed: 0,
    maxPositions: 8,
    openPositions: 2,
    ...fields,
  };
}

export function createPerformance(fields = {}) {
  return {
    rangeDays: 30,
    trades: 10,
    wins: 6,
    losses: 4,
    winRate: 0.6,
    profitFactor: 3,
    expectancy: 40,
    avgWinner: 100,
    avgLoser: -50,
    equityCurve: [
      { t: '2026-01-02T21:00:00Z', equity: 9700 },
      { t: '2026-01-05T21:00:00Z', equity: 10_100 },
    ],
    dailyPnl: [{ date: '2026-01-05', pnl: 400 }],
    ...fields,
  };
}

export function createLogEntry(fields = {}) {
  return {
    id: 'l_1',
    ts: getCurrentTime(),
    level: 'info',
    category: 'scan',
    message: 'Scanned 48 symbols',
    reason: null,
    ...fields,
  };
}

export function createPage(items: unknown[], nextCursor: string | null = null) {
  return { items, nextCursor };
}
