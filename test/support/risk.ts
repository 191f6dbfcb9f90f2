import { screen, within } from '@testing-library/react-native';
import { createAccount, createPerformance, createRisk } from './builders';
import { renderApp } from './renderApp';

/** Opens the Risk tab. Each of `account`, `risk` and `performance` overrides fields of its builder. */
export function renderRiskTab({ account, risk, performance, ...options } = {}) {
  const responses = {
    account: createAccount(account),
    risk: createRisk(risk),
    performance: createPerformance(performance),
  };
  return renderApp({ url: '/risk', responses, ...options });
}

/** The lines below the label of a `Stat`: its value, then its detail or note. */
export function getStatLines(label: string | RegExp) {
  const texts = within(screen.getByText(label).parent).getAllByText(/./);
  return texts.slice(1).map((text) => text.children.join(''));
}

/** One point a day from March 2, 2020, at local noon, so that dates are the same in every time zone. */
export function createEquityCurve(equities: (number | null)[]) {
  return equities.map((equity, index) => ({
    t: new Date(2020, 2, 2 + index, 12).toISOString(),
    equity,
  }));
}

/** One result a day from Monday, March 2, 2020. */
export function createDailyPnl(pnls: (number | null)[]) {
  return pnls.map((pnl, index) => ({
    date: new Date(Date.UTC(2020, 2, 2 + index)).toISOString().slice(0, 10),
    pnl,
  }));
}
