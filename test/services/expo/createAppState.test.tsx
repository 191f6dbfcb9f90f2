import { AppState } from 'react-native';
import { createAppState } from '@/services/expo/createAppState';

test.each([
  ['background', 'background'],
  ['unknown', 'active'],
  [null, 'active'],
])('maps the launch state %s to %s', (nativeState, expectedState) => {
  AppState.currentState = nativeState;
  expect(createAppState().getState()).toBe(expectedState);
});

test('notifies a subscriber of each change', () => {
  const states = [];
  createAppState().subscribe((state) => states.push(state));
  const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  for (const state of ['inactive', 'background', 'active']) emitChange(state);
  expect(states).toEqual(['inactive', 'background', 'active']);
});
