/** The documentation of each model. It is kept out of src/ so that the app does not bundle it. */
import type * as z from 'zod';
import { accountSchema } from '@/model/api/account';
import { controlResponseSchema } from '@/model/api/control';
import { logEntrySchema } from '@/model/api/logEntry';
import { orderSchema } from '@/model/api/order';
import { dailyPnlSchema, equityPointSchema, performanceSchema } from '@/model/api/performance';
import { positionSchema } from '@/model/api/position';
import { riskSchema } from '@/model/api/risk';
import { checkSchema, signalSchema } from '@/model/api/signal';
import { statusSchema } from '@/model/api/status';

export interface DocumentedModel {
  schema: z.ZodObject<z.ZodRawShape>;
  descriptions: Record<string, string>;
  /** The fields that the canonical format lets an engine omit. */
  optionalFields: string[];
}

/** The types make a field without a description a compile error. */
function documentModel<Shape extends z.ZodRawShape>(
  schema: z.ZodObject<Shape>,
  descriptions: Record<keyof NoInfer<Shape>, string>,
  optionalFields: (keyof NoInfer<Shape> & string)[] = [],
): DocumentedModel {
  return { schema, descriptions, optionalFields };
}

export const DOCUMENTED_MODELS = {
  EngineStatus: documentModel(
    statusSchema,
    {
      state: 'What the engine is doing.',
      mode: 'Whether orders go to the paper account or the real one.',
      liveAllowedByBackend: 'Whether the engine is configured to accept the `live` control.',
      version: 'The version of the engine, in any format.',
      lastScanAt: 'When the last scan ran. Null before the first.',
      nextScanAt: 'When the next scan is due. The app raises an alert 2 minutes after this time.',
      serverTime: 'The current time on the clock of the engine.',
    },
    ['nextScanAt'],
  ),
  Account: documentModel(accountSchema, {
    equity: 'Cash plus the net value of all positions, in `currency`.',
    cash: 'In `currency`. Negative on margin.',
    buyingPower: 'In `currency`.',
    dailyPnl: 'Profit or loss since the previous close, in `currency`. A loss is negative.',
    dailyPnlPct: '`dailyPnl` in percent of the equity at the previous close: 1.5 is 1.5%.',
    currency: 'The currency of every amount and price in the API, such as USD or USDT.',
    asOf: 'When the broker reported these figures.',
  }),
  Position: documentModel(positionSchema, {
    symbol: 'As the broker spells it.',
    qty: 'Shares or units. Positive for a short too, and may be fractional.',
    side: 'The direction of the position.',
    avgPrice: 'Average entry price per unit, in the account currency.',
    lastPrice: 'Latest price per unit, in the account currency.',
    marketValue: 'In the account currency. Positive for a short too.',
    unrealizedPnl: 'In the account currency. A loss is negative.',
    unrealizedPnlPct: 'Percent: (lastPrice - avgPrice) / avgPrice * 100, negated for a short.',
  }),
  Order: documentModel(
    orderSchema,
    {
      id: 'The id that the broker or the engine gave the order.',
      symbol: 'As the broker spells it.',
      side: 'The direction of the order.',
      type: 'How the order is priced.',
      qty: 'Shares or units ordered. Positive, and may be fractional.',
      filledQty: 'Shares or units filled so far.',
      limitPrice: 'Per unit, in the account currency. Null for an order without a limit.',
      stopPrice: 'Per unit, in the account currency.',
      filledAvgPrice: 'Average fill price per unit, in the account currency.',
      status: '`new` and `partially_filled` orders are open.',
      submittedAt: 'When the order was sent to the broker.',
    },
    ['stopPrice', 'filledAvgPrice'],
  ),
  Signal: documentModel(signalSchema, {
    id: 'Unique among signals.',
    symbol: 'As the broker spells it.',
    action: 'The decision.',
    confidence: 'A score from 0 to 100, not a fraction.',
    reason: 'Why the engine decided so, in one sentence.',
    createdAt: 'When the decision was made.',
    checks: 'One item per criterion. The app shows a missing criterion as n/a.',
  }),
  CheckItem: documentModel(checkSchema, {
    key: 'The criterion. `htf` is the higher timeframe.',
    result: '`na` means that the criterion was not evaluated.',
    value: 'The measured value, formatted for display.',
    note: 'A short explanation, such as the threshold.',
  }),
  RiskSnapshot: documentModel(riskSchema, {
    exposure: 'Long plus short market value, in the account currency. May exceed equity.',
    exposurePct: '`exposure` in percent of equity: 50 is 50%.',
    dailyLossLimit: 'A positive amount in the account currency, or 0 for no limit.',
    dailyLossUsed:
      'The loss of the day, as a positive amount in the account currency. 0 on a gain.',
    maxPositions: 'The most positions that the engine holds at once.',
    openPositions: 'The number of positions held now.',
  }),
  PerformanceStats: documentModel(performanceSchema, {
    rangeDays: 'The number of calendar days that the response covers.',
    trades: 'Closed trades in the range: wins, losses and break-even trades.',
    wins: 'Trades closed at a profit.',
    losses: 'Trades closed at a loss.',
    winRate: 'A fraction: wins / trades. 0.6 is 60%.',
    profitFactor: 'A ratio: gross wins / |gross losses|. Null without losses.',
    expectancy:
      'Per trade, in the account currency: winRate * avgWinner + (1 - winRate) * avgLoser.',
    avgWinner: 'Mean profit of the wins, in the account currency.',
    avgLoser: 'Mean result of the losses, in the account currency. Negative.',
    equityCurve: 'Oldest first.',
    dailyPnl: 'One item per trading day, oldest first.',
  }),
  EquityPoint: documentModel(equityPointSchema, {
    t: 'When the equity was measured.',
    equity: 'In the account currency.',
  }),
  DailyPnl: documentModel(dailyPnlSchema, {
    date: 'The trading date. The app never shifts it by a time zone.',
    pnl: 'In the account currency. A loss is negative.',
  }),
  LogEntry: documentModel(logEntrySchema, {
    id: 'Unique among log entries.',
    ts: 'When it happened.',
    level: 'The severity.',
    category: 'The part of the engine that wrote the entry.',
    message: 'What happened.',
    reason: 'Why it happened.',
  }),
  ControlResponse: documentModel(controlResponseSchema, {
    status: '`rejected` promises that the control did not run.',
    message: 'Shown to the operator.',
  }),
};
