import type { Page } from '@playwright/test';
import type { StoredSessionOptions } from '../fakes/storeSession';
import type { MockEngine } from '../mock-engine/createMockEngine';
import { waitForAnimations } from './interactions';

/** The steps that bring the preview to one screen or sheet, in one state. */
export interface Scenario {
  name: string;
  /** Defaults to Dashboard. A detail screen's URL depends on the engine's data. */
  url?: string | ((data: MockEngine['data']) => string);
  storedSession?: StoredSessionOptions;
  /** Runs before the app launches. */
  prepareEngine?: (engine: MockEngine) => void;
  /** Runs after the app has launched. */
  interact?: (page: Page, engine: MockEngine) => Promise<void>;
  /** Visible text that proves that the state was reached. */
  expectedText: string | RegExp;
  /** The state shows skeletons. */
  isLoading?: boolean;
}

export function getScenarioUrl({ url = '/' }: Scenario, engine: MockEngine): string {
  return typeof url === 'string' ? url : url(engine.data);
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Continues `scenario` on a launched `page`. Rejects if the state is not reached. */
export async function completeScenario(
  { interact, expectedText, isLoading }: Scenario,
  page: Page,
  engine: MockEngine,
): Promise<void> {
  await interact?.(page, engine);
  await waitForText(page, expectedText);
  const skeleton = page.getByRole('progressbar', { name: 'Loading' }).first();
  await skeleton.waitFor({ state: isLoading ? 'visible' : 'hidden' });
  await waitForAnimations(page);
}
