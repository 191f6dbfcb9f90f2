import { showsControlEffect } from '@/model/controlRules';

const BEFORE = {
  state: 'running',
  mode: 'paper',
  lastScanAt: 1000,
  nextScanAt: 40_000,
  serverTime: 10_000,
};

test.each([
  ['stop', { state: 'stopped' }, true],
  ['stop', { state: 'error' }, false],
  ['start', { state: 'scanning' }, true],
  ['start', { state: 'stopped' }, false],
  ['live', { mode: 'live' }, true],
  ['paper', { mode: 'live' }, false],
  ['scan', { lastScanAt: 12_000 }, true],
  ['scan', { state: 'scanning' }, true],
  ['scan', {}, false],
  ['flatten', { state: 'stopped' }, false],
])('for %s, a later status with %j shows the effect: %s', (action, changes, expected) => {
  expect(showsControlEffect(action, BEFORE, { ...BEFORE, ...changes })).toBe(expected);
});

test('the next scheduled scan does not confirm a requested one', () => {
  expect(showsControlEffect('scan', BEFORE, { ...BEFORE, lastScanAt: BEFORE.nextScanAt })).toBe(
    false,
  );
});
