import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { AuthenticationResult } from '@/services/Services';
import type { FakeServices } from '../fakes/fakeServices';
import {
  DEFAULT_MOCK_PORT,
  ENDPOINTS,
  FAULTS,
  MOCK_TOKEN,
  mockOptionsSchema,
  type MockOptions,
} from '../mock-engine/options';

const MOCK_URL = `http://${location.hostname}:${DEFAULT_MOCK_PORT}`;
const AUTHENTICATION_RESULTS: AuthenticationResult[] = [
  'success',
  'canceled',
  'failed',
  'lockedOut',
  'notEnrolled',
  'noHardware',
  'permissionDenied',
  'noPasscode',
];

/** Resolves to the mock engine's options after `changes`, or to null if it is not running. */
async function updateMockOptions(changes: Partial<MockOptions>): Promise<MockOptions | null> {
  try {
    const response = await fetch(`${MOCK_URL}/mock/options`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${MOCK_TOKEN}` },
      body: JSON.stringify(changes),
    });
    return mockOptionsSchema.parse(await response.json());
  } catch {
    return null;
  }
}

interface SelectProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

function Select<Value extends string | boolean>({
  label,
  values,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        value={String(value)}
        onChange={({ target }) => onChange(values[target.selectedIndex] ?? value)}
      >
        {values.map(String).map((text) => (
          <option key={text}>{text}</option>
        ))}
      </select>
    </label>
  );
}

function MockEngineOptions(): ReactElement {
  const [options, setOptions] = useState<MockOptions | null>(null);
  const applyChanges = (changes: Partial<MockOptions>): void =>
    void updateMockOptions(changes).then(setOptions);
  useEffect(() => void updateMockOptions({}).then(setOptions), []);

  if (!options) return <p>Not running. Start it with npm run mock-engine.</p>;
  return (
    <>
      <Select
        label="Fault"
        values={FAULTS}
        value={options.fault}
        onChange={(fault) => applyChanges({ fault })}
      />
      <Select
        label="On endpoint"
        values={['all', ...ENDPOINTS]}
        value={options.faultEndpoint}
        onChange={(faultEndpoint) => applyChanges({ faultEndpoint })}
      />
      <Select
        label="Allows live"
        values={[false, true]}
        value={options.liveAllowed}
        onChange={(liveAllowed) => applyChanges({ liveAllowed })}
      />
    </>
  );
}

/** Sets the state of the fake phone and of the mock engine. */
export function PreviewPanel({ services }: { services: FakeServices }): ReactElement {
  const { network, appState, biometrics } = services;
  // The panel sends no request until it is expanded, so the network log shows only the app's.
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <aside className="panel">
      <h2>Phone</h2>
      <Select
        label="Network"
        values={['online', 'offline']}
        value={useStore(network)}
        onChange={network.setState}
      />
      <Select
        label="App state"
        values={['active', 'inactive', 'background']}
        value={useStore(appState)}
        onChange={appState.setState}
      />
      <Select
        label="Biometric result"
        values={AUTHENTICATION_RESULTS}
        value={useStore(biometrics.result)}
        onChange={biometrics.result.setState}
      />
      <h2>Mock engine</h2>
      <code>{MOCK_URL}</code>
      <code>{MOCK_TOKEN}</code>
      <details onToggle={({ currentTarget }) => setIsExpanded(currentTarget.open)}>
        <summary>Fault injection</summary>
        {isExpanded && <MockEngineOptions />}
      </details>
    </aside>
  );
}
