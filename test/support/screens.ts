import { screen } from '@testing-library/react-native';
import { layOutCharts } from './charts';
import { openTab, pressButton, pressByRole } from './renderApp';

const SPOKEN_PROP_NAMES = [
  'aria-label',
  'aria-valuetext',
  'accessibilityLabel',
  'accessibilityHint',
];

/**
 * Every screen and sheet that both demo mode and a connection have, with the steps from Dashboard.
 * `text` is shown only once it has loaded. The steps need a position, order and BUY signal in AMD.
 */
export const SCREENS = [
  { name: 'Dashboard', text: /% invested$/ },
  { name: 'the Stop sheet', buttons: ['Stop'], text: /^\d+ positions? may be left unmanaged$/ },
  { name: 'the Run scan sheet', buttons: ['Run scan'], text: /orders in paper mode/ },
  { name: 'the Flatten sheet', buttons: ['Flatten all'], text: /^Flatten \d+ position/ },
  { name: 'Positions', tab: 'Positions', text: /^\d+ open$/ },
  { name: 'the sort sheet', tab: 'Positions', buttons: [/^Sort by/], text: 'P/L, best first' },
  { name: 'position detail', tab: 'Positions', buttons: [/^AMD/], text: /^Confidence \d+$/ },
  {
    name: 'Activity',
    tab: 'Positions',
    buttons: [/^AMD/, 'All AMD activity'],
    text: /^BUY, confidence/,
  },
  { name: 'Orders', tab: 'Positions', segment: 'Orders', text: /^\d+ orders?$/ },
  {
    name: 'order detail',
    tab: 'Positions',
    segment: 'Orders',
    buttons: [/^AMD/],
    text: 'Order ID',
  },
  { name: 'Signals', tab: 'Signals', text: 'Today' },
  { name: 'signal detail', tab: 'Signals', buttons: [/^AMD BUY/], text: 'Checklist' },
  { name: 'Risk', tab: 'Risk', text: 'Max drawdown' },
  { name: 'Log', tab: 'Log', text: 'Today' },
  { name: 'the category sheet', tab: 'Log', buttons: ['Category'], text: 'All categories' },
  { name: 'Settings', buttons: ['Settings'], text: 'Trading mode' },
  { name: 'the interval sheet', buttons: ['Settings', /^Refresh interval/], text: '60 s' },
  { name: 'About', buttons: ['Settings', 'About and disclaimer'], text: 'Disclaimer' },
];

export async function openScreen({ tab, segment, buttons = [] }) {
  if (tab) await openTab(tab);
  if (segment) await pressByRole('radio', segment);
  for (const name of buttons) await pressButton(name);
  await layOutCharts();
}

/** Every string that is mounted as text or for a screen reader, on hidden screens too. */
export function getMountedStrings() {
  return screen.container
    .queryAll(() => true)
    .flatMap(({ children, props }) => [
      ...children,
      ...SPOKEN_PROP_NAMES.map((name) => props[name]),
    ])
    .filter((value) => typeof value === 'string');
}
