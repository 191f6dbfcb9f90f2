import { completeScenario, type Scenario } from '@dev/browser/Scenario';
import {
  ALL_SCREENS,
  CONTROL_SHEETS,
  DATA_SCREENS,
  setLiveMode,
  type DataScreen,
} from '@dev/browser/screens';
import type { MockOptions } from '@dev/mock-engine/options';
import { clearData, setExtremeValues } from './engineStates';
import { SHEET_STATES } from './sheetStates';
import { SINGLE_STATES } from './singleStates';

/** Scenarios that share a state, and therefore a contact sheet. */
export interface Group {
  name: string;
  scenarios: Scenario[];
  /** Captured at 320×568 instead of 390×844. */
  isSmall?: boolean;
}

const DETAIL_SCREENS = DATA_SCREENS.filter(({ url }) => typeof url === 'function');
const OVERVIEW_SCREENS = DATA_SCREENS.filter((screen) => !DETAIL_SCREENS.includes(screen));
const SCREENS_WITH_FIGURES = [...DATA_SCREENS, ...CONTROL_SHEETS];

/** Applies `changes` to each scenario. Both versions of `prepareEngine` run. */
function extendScenarios(scenarios: Scenario[], changes: Partial<Scenario>): Scenario[] {
  return scenarios.map((scenario) => ({
    ...scenario,
    ...changes,
    prepareEngine(engine) {
      scenario.prepareEngine?.(engine);
      changes.prepareEngine?.(engine);
    },
  }));
}

function failMainEndpoint(
  screens: DataScreen[],
  fault: MockOptions['fault'],
  expectedText: string,
): Scenario[] {
  return screens.map((screen) => ({
    ...screen,
    prepareEngine: (engine) => engine.setOptions({ fault, faultEndpoint: screen.endpoint }),
    expectedText,
  }));
}

/** Loads each screen first, so that it has data that becomes stale. */
function failAfterLoad(fail: Required<Scenario>['interact'], expectedText: string): Scenario[] {
  return DATA_SCREENS.map((screen) => ({
    ...screen,
    storedSession: { settings: { refreshSec: 5 } },
    async interact(page, engine) {
      await completeScenario(screen, page, engine);
      await fail(page, engine);
    },
    expectedText,
  }));
}

function setFault(fault: MockOptions['fault']): Required<Scenario>['interact'] {
  return (_page, engine) => {
    engine.setOptions({ fault });
    return Promise.resolve();
  };
}

const EXTREME_SCENARIOS = extendScenarios(SCREENS_WITH_FIGURES, {
  storedSession: { label: 'Momentum engine in the basement rack no. 2' },
  prepareEngine: setExtremeValues,
});

export const GROUPS: Group[] = [
  { name: 'populated', scenarios: ALL_SCREENS },
  { name: 'small', scenarios: ALL_SCREENS, isSmall: true },
  { name: 'extreme', scenarios: EXTREME_SCENARIOS },
  { name: 'single-states', scenarios: SINGLE_STATES },
  { name: 'sheet-states', scenarios: SHEET_STATES },
  {
    name: 'loading',
    scenarios: extendScenarios(DATA_SCREENS, {
      prepareEngine: (engine) => engine.setOptions({ fault: 'delay' }),
      expectedText: /./,
      isLoading: true,
    }),
  },
  {
    name: 'empty',
    scenarios: extendScenarios(DATA_SCREENS, {
      prepareEngine: clearData,
      expectedText: /^0 positions|^No |^Not enough|not found$|is closed$/,
    }),
  },
  { name: 'error', scenarios: failMainEndpoint(DATA_SCREENS, 'server-error', 'HTTP 503') },
  {
    name: 'malformed',
    scenarios: [
      ...failMainEndpoint(OVERVIEW_SCREENS, 'malformed-field', 'Unexpected data'),
      // One malformed field need not be in the row that a detail screen shows.
      ...failMainEndpoint(DETAIL_SCREENS, 'malformed-json', 'Unexpected data'),
    ],
  },
  {
    name: 'offline',
    scenarios: failAfterLoad((page) => page.context().setOffline(true), 'Offline — last updated'),
  },
  { name: 'unreachable', scenarios: failAfterLoad(setFault('unreachable'), 'unreachable — last') },
  {
    name: 'unreachable-at-launch',
    scenarios: extendScenarios(DATA_SCREENS, {
      prepareEngine: (engine) => engine.setOptions({ fault: 'unreachable' }),
      expectedText: 'Engine unreachable',
    }),
  },
  { name: 'token-rejected', scenarios: failAfterLoad(setFault('unauthorized'), 'Token rejected') },
  {
    name: 'demo',
    scenarios: extendScenarios(
      // The demo has its own data, so a URL that is derived from the mock engine's leads nowhere.
      SCREENS_WITH_FIGURES.filter(
        (screen) => typeof screen.url !== 'function' && !screen.prepareEngine,
      ),
      { storedSession: { session: 'demo' } },
    ),
  },
  {
    name: 'live',
    scenarios: extendScenarios(SCREENS_WITH_FIGURES, { prepareEngine: setLiveMode }),
  },
  {
    name: 'amounts-hidden',
    scenarios: extendScenarios(SCREENS_WITH_FIGURES, {
      storedSession: { settings: { hideAmounts: true } },
    }),
  },
];
