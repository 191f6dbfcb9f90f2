import { fireEvent, screen, within } from '@testing-library/react-native';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { advanceTime, pressButton } from './renderApp';

const BUTTON_LABELS = {
  start: ['Start', 'Start engine'],
  stop: ['Stop', 'Stop engine'],
  scan: ['Run scan', 'Scan now'],
  paper: ['Switch to paper', 'Use paper mode'],
};

export function createEngineWithStatus(fields) {
  const engine = createMockEngine();
  Object.assign(engine.data.status, fields);
  return engine;
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

/** Queries restricted to the open sheet. */
export function getSheet() {
  return within(screen.container.queryAll((node) => node.props['aria-modal'])[0]);
}

export function getLastOutcome() {
  return screen.getByLabelText(/^Last control/);
}

/** Opens the sheet of `action` from Dashboard, and confirms it. */
export async function confirmControl(action: keyof typeof BUTTON_LABELS) {
  for (const label of BUTTON_LABELS[action]) await pressButton(label);
}

export function startHold() {
  return fireEvent(getButton('Hold to flatten'), 'pressIn');
}

export function releaseHold() {
  return fireEvent(getButton('Hold to flatten'), 'pressOut');
}

export async function completeHold() {
  await startHold();
  await advanceTime(1500);
}

export async function confirmFlatten() {
  await pressButton('Flatten all');
  await completeHold();
}
