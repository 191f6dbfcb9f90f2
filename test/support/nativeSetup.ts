import { format } from 'node:util';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
// expo-router/testing-library installs the '/mock' module itself, so the corrections go there.
jest.mock('react-native-reanimated/mock', () => {
  const { useState } = jest.requireActual('react');
  const stockMock = jest.requireActual('react-native-reanimated/mock');
  const createSharedValue = stockMock.useSharedValue;
  return {
    ...stockMock,
    // The stock mock returns its argument, but @gorhom/bottom-sheet calls `.get()` on the result.
    makeMutable: createSharedValue,
    // The stock mock returns a new object on every render, which would rerun dependent effects.
    useSharedValue: (initialValue) => useState(() => createSharedValue(initialValue))[0],
  };
});

// The test renderer has no native views, and @gorhom/bottom-sheet warns without a view's handle.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

// Tests start at a local noon, so that no result depends on how near the real clock is to midnight.
// Not at the top level: React's scheduler would keep the timers that exist when it is loaded.
beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 1, 10, 12) }));

// A warning fails its test, so that a passing run prints none.
let warnings: string[] = [];
beforeEach(() => {
  warnings = [];
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => warnings.push(format(...values)));
  }
});
afterEach(() => {
  if (warnings.length > 0) throw new Error(`Unexpected console output:\n${warnings[0]}`);
});
