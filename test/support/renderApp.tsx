import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '@/root/AppProviders';
import type { AppState, NetworkState } from '@/services/Services';
import type { StoredSessionOptions } from '@dev/fakes/storeSession';
import { createMockEngine, type MockEngine } from '@dev/mock-engine/createMockEngine';
import type { Endpoint } from '@dev/mock-engine/options';
import type { TestServices } from './createTestServices';
import { createStoredSession } from './storedSession';

/** Each step lets React commit, so that a timer set by one render can fire in a later step. */
const TIME_STEP_MS = 1000;
/** A read takes a render, a response and a notification. Dependent reads take several of these. */
const FLUSH_STEP_COUNT = 4;

export interface RenderAppOptions extends StoredSessionOptions {
  /** The route to open. */
  url?: string;
  engine?: MockEngine;
  /** Constant response bodies, by endpoint. A string is sent unchanged. */
  responses?: Partial<Record<Endpoint, unknown>>;
}

/** Advances the fake clock, and completes the reads and renders that are then due. */
export async function advanceTime(durationMs: number) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, TIME_STEP_MS)));
  }
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Launches the app on the fake phone `services`, with whatever its stores hold. */
export async function launchApp(services: TestServices, url = '/') {
  const router = await renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime(0);
  return router;
}

/** Launches the whole app under fake timers. By default it is connected to a mock engine. */
export async function renderApp({
  url,
  engine = createMockEngine(),
  responses = {},
  ...storedSession
}: RenderAppOptions = {}) {
  for (const [endpoint, body] of Object.entries(responses)) engine.setResponse(endpoint, body);
  const { services } = await createStoredSession(storedSession, engine);
  const { getPathname } = await launchApp(services, url);
  return { engine, services, getPathname };
}

export async function relaunchApp(services: TestServices, url?: string) {
  await screen.unmount();
  await launchApp(services, url);
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressByRole(role: string, name: string | RegExp) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

/** A tab's role is `button` on iOS and `tab` on Android, so it is found by its label. */
export async function openTab(name: string) {
  await fireEvent.press(screen.getAllByLabelText(new RegExp(`^${name}(, daily loss.*)?$`)).at(-1));
  await advanceTime(0);
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Pulls down the most recently mounted screen. */
export async function pullToRefresh() {
  const scrollView = screen.container.queryAll((node) => node.props.refreshControl).at(-1);
  await act(() => scrollView.props.refreshControl.props.onRefresh());
  await advanceTime(0);
}

export async function setNetwork(services: TestServices, state: NetworkState) {
  await act(() => services.network.setState(state));
  await advanceTime(0);
}

export async function setAppState(services: TestServices, state: AppState) {
  await act(() => services.appState.setState(state));
  await advanceTime(0);
}
