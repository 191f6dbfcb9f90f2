import { mentionsSymbol } from '@/model/history/mentionsSymbol';

test.each([
  ['F', 'F'],
  ['F', 'Filled 10 F at 12.10'],
  ['AMD', 'Sold AMDL, kept AMD.'],
  ['AMD', 'Skipped AMD: RSI overbought'],
  ['AMD', '($AMD)'],
  ['AMD', 'AMD’s stop was raised'],
  ['AMD', 'symbol=AMD,qty=5'],
  ['AMD', 'NASDAQ:AMD'],
  ['BRK.B', 'Bought BRK.B.'],
  ['BTC/USD', 'Bought 0.5 BTC/USD'],
  ['^VIX', 'Watching ^VIX'],
])('%s is mentioned in "%s"', (symbol, text) => {
  expect(mentionsSymbol(text, symbol)).toBe(true);
});

test.each([
  ['F', 'Filled'],
  ['F', 'Füllung'],
  ['F', 'Bought an ETF'],
  ['AMD', 'Bought AMDL'],
  ['ALL', 'Closed all positions'],
  ['SPY', 'Sold SPY240304P00480000'],
  ['BRK', 'Bought BRK.B'],
  ['B', 'Bought BRK/B'],
  ['BRK.B', 'Bought BRKXB'],
  ['BTC', 'Bought BTC-USD'],
  ['L', 'Daily P&L reset'],
  ['', 'Any text'],
])('%s is not mentioned in "%s"', (symbol, text) => {
  expect(mentionsSymbol(text, symbol)).toBe(false);
});
