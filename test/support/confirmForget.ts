import { pressButton } from './renderApp';

/** Presses Forget on the current screen, and confirms it. */
export async function confirmForget() {
  await pressButton('Forget');
  await pressButton('Forget engine');
}
