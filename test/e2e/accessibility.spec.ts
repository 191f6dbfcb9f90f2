import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { completeScenario, getScenarioUrl } from '@dev/browser/Scenario';
import { ALL_SCREENS } from '@dev/browser/screens';
import { test } from './fixtures';

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const screen of ALL_SCREENS) {
  for (const colorScheme of ['dark', 'light'] as const) {
    test(`${screen.name} has no serious axe violation in the ${colorScheme} theme`, async ({
      launchApp,
      engine,
    }) => {
      screen.prepareEngine?.(engine);
      const url = getScenarioUrl(screen, engine);
      const page = await launchApp({ url, colorScheme, ...screen.storedSession });
      await completeScenario(screen, page, engine);
      expect(await findSeriousViolations(page)).toEqual([]);
    });
  }
}
