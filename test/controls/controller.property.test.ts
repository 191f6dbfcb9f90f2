import { noop } from '@tanstack/react-query';
import fc from 'fast-check';
import { createController } from '@/controls/createController';
import { CONTROL_ACTIONS } from '@/model/api/control';
import { defineStatusQuery } from '@/queries/queryDefinitions';
import { createSessionStore } from '@/session/createSessionStore';
import { storeSession } from '@dev/fakes/storeSession';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { createTestServices } from '@test/support/createTestServices';

const RUN_OPTIONS = { seed: 20_270_109, numRuns: 150 };
const PROMPT_DURATION_MS = 500;

function createEventArbitrary(type, ...values) {
  return fc.constantFrom(...values).map((value) => ({ type, value }));
}

const confirmArbitrary = createEventArbitrary(
  'confirm',
  ...CONTROL_ACTIONS.map((action) => [action]),
  ['stop', 'flatten'],
);
const eventsArbitrary = fc.array(
  fc.oneof(
    { weight: 5, arbitrary: confirmArbitrary },
    { weight: 3, arbitrary: createEventArbitrary('wait', 100, 1000, 3000, 16_000) },
    createEventArbitrary('closeSheet', null),
    createEventArbitrary('poll', null),
    createEventArbitrary('biometrics', 'success', 'canceled', 'failed', 'lockedOut', 'notEnrolled'),
    createEventArbitrary('network', 'online', 'offline'),
    createEventArbitrary('mode', 'paper', 'live'),
    createEventArbitrary(
      'engine',
      { fault: 'none' },
      { fault: 'server-error', faultEndpoint: 'all' },
      { fault: 'server-error', faultEndpoint: 'control' },
      { fault: 'delay', faultEndpoint: 'all' },
      { fault: 'delay', faultEndpoint: 'control' },
      { fault: 'dropped-response', faultEndpoint: 'control' },
      { latencyMs: 400 },
    ),
  ),
  { minLength: 10, maxLength: 40 },
);

/** Applies `events` to a controller. Returns the confirmations, and each POST with its confirmation. */
async function runEvents(events, sessionKind = 'connected') {
  const engine = createMockEngine({ liveAllowed: true });
  const services = createTestServices(engine);
  const confirmations = [];
  const posts = [];
  let isAuthenticated = false;

  // A success counts for one POST, and only if no time passes before it.
  services.biometrics.authenticateStrongly = async () => {
    await new Promise((resolve) => setTimeout(resolve, PROMPT_DURATION_MS));
    const result = services.biometrics.result.getState();
    isAuthenticated = result === 'success';
    setTimeout(() => (isAuthenticated = false));
    return result;
  };
  const { fetch } = services;
  services.fetch = (url, init) => {
    if (init.method === 'POST') {
      const action = url.split('/').at(-1);
      const confirmation = confirmations.findLast(
        ({ actions, result }) => actions.includes(action) && result === undefined,
      );
      posts.push({
        action,
        confirmation,
        isAuthenticated,
        body: init.body,
        network: services.network.getState(),
      });
      isAuthenticated = false;
    }
    return fetch(url, init);
  };

  await storeSession(services, { session: sessionKind });
  const sessionStore = createSessionStore(services);
  await sessionStore.actions.load();
  const { session } = sessionStore.getState();
  const controller = createController({ session, services }, () => {});
  const stopObserving = controller.observeEffects();

  const handlers = {
    confirm(actions) {
      const confirmation = {
        actions,
        mode: controller.getLastKnownMode(),
        sheet: new AbortController(),
      };
      confirmations.push(confirmation);
      const { mode, sheet } = confirmation;
      controller
        .confirm({
          action: actions.at(-1),
          shouldStopFirst: actions.length > 1,
          mode,
          abortSignal: sheet.signal,
        })
        .then((result) => (confirmation.result = result));
    },
    wait: (durationMs) => jest.advanceTimersByTimeAsync(durationMs),
    closeSheet: () => confirmations.at(-1)?.sheet.abort(),
    poll: () => void session.queryClient.query(defineStatusQuery(session.client)).catch(noop),
    biometrics: (result) => services.biometrics.result.setState(result),
    network: (state) => services.network.setState(state),
    mode: (mode) => (engine.data.status.mode = mode),
    engine: (options) => engine.setOptions(options),
  };
  const recoveryEvents = [
    { type: 'network', value: 'online' },
    { type: 'engine', value: { fault: 'none' } },
    { type: 'wait', value: 120_000 },
  ];
  for (const { type, value } of [{ type: 'poll' }, ...events, ...recoveryEvents]) {
    await handlers[type](value);
    await jest.advanceTimersByTimeAsync(1);
  }

  stopObserving();
  await session.dispose();
  return {
    confirmations,
    posts,
    engine,
    pendingActions: controller.store.getState().pendingActions,
  };
}

/** Checks `verifyRun` on every generated sequence, and returns the POSTs of all of them. */
async function assertProperty(verifyRun, sessionKind?) {
  const allPosts = [];
  const property = fc.asyncProperty(eventsArbitrary, async (events) => {
    const run = await runEvents(events, sessionKind);
    allPosts.push(...run.posts);
    verifyRun(run);
  });
  await fc.assert(property, RUN_OPTIONS);
  return allPosts;
}

function canPlaceRealOrders({ action, confirmation }) {
  return action === 'live' || (['start', 'scan'].includes(action) && confirmation.mode !== 'paper');
}

beforeEach(() => jest.useFakeTimers());

test('every POST belongs to an open confirmation that lists its action', async () => {
  const allPosts = await assertProperty(({ posts }) => {
    expect(posts.filter(({ confirmation }) => !confirmation)).toEqual([]);
  });
  expect(new Set(allPosts.map(({ action }) => action))).toEqual(new Set(CONTROL_ACTIONS));
});

test('a confirmation sends each of its actions at most once', async () => {
  await assertProperty(({ confirmations, posts }) => {
    const keys = posts.map(
      ({ action, confirmation }) => `${confirmations.indexOf(confirmation)} ${action}`,
    );
    expect(keys).toEqual([...new Set(keys)]);
  });
});

test('no two POSTs share a requestId', async () => {
  await assertProperty(({ posts }) => {
    expect(new Set(posts.map(({ body }) => body)).size).toBe(posts.length);
  });
});

test('a POST that can place real orders has its own biometric success', async () => {
  const allPosts = await assertProperty(({ posts }) => {
    expect(posts.filter((post) => canPlaceRealOrders(post) && !post.isAuthenticated)).toEqual([]);
  });
  expect(new Set(allPosts.filter(canPlaceRealOrders).map(({ action }) => action))).toEqual(
    new Set(['live', 'start', 'scan']),
  );
});

test('nothing is sent while offline', async () => {
  await assertProperty(({ posts }) => {
    expect(posts.filter(({ network }) => network === 'offline')).toEqual([]);
  });
});

test('no control stays pending', async () => {
  await assertProperty(({ pendingActions }) => expect(pendingActions).toEqual([]));
});

test('demo mode sends no request', async () => {
  await assertProperty(({ engine }) => expect(engine.requests).toEqual([]), 'demo');
});
