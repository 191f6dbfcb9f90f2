import { fireEvent, screen, within } from '@testing-library/react-native';
import { advanceTime, getButton, pressButton, renderApp, type RenderAppOptions } from './renderApp';

const BUTTON_LABELS = {
  start: ['Start', 'Start engine'],
  stop: ['Stop', 'Stop engine'],
  scan: ['Run scan', 'Scan now'],
  paper: ['Switch to paper', 'Use paper mode'],
  live: ['Request live mode', 'Use live mode'],
};

/** Queries restricted to the open sheet. */
export function getSheet() {
  return within(screen.container.queryAll((node) => node.props['aria-modal'])[0]);
}

export function getLastOutcome() {
  return screen.getByLabelText(/^Last control/);
}

/** Opens the sheet of `action` from the current screen, and confirms it. */
export async function confirmControl(action: keyof typeof BUTTON_LABELS) {
  for (const label of BUTTON_LABELS[action]) await pressButton(label);
}

/** Launches the app, and opens the Flatten sheet from Dashboard. */
export async function openFlattenSheet(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await pressButton('Flatten all');
  return app;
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
