import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { toEngineError } from '@/engine/EngineError';
import { createHttpClient } from '@/engine/http/createHttpClient';
import type { ConnectionDraft } from '@/model/connection/connectionForm';
import { useServices } from '@/services/ServicesContext';
import { useSessionActions } from '@/session/SessionContext';
import { announceMessage } from '@/ui/feedback/toast';
import {
  describeConnectFailure,
  SAVE_FAILURE,
  type ConnectFailure,
} from './describeConnectFailure';

interface TestState {
  isPending: boolean;
  failure: ConnectFailure | null;
}

interface ConnectionTest extends TestState {
  /** Reads the status with `draft`, and on success saves it and opens Dashboard. */
  startTest: (draft: ConnectionDraft) => Promise<void>;
  /** Aborts the pending request, so that nothing is saved, and clears the last failure. */
  resetTest: () => void;
}

const IDLE_STATE: TestState = { isPending: false, failure: null };

export function useConnectionTest(): ConnectionTest {
  const { fetch, haptics, network } = useServices();
  const { connect } = useSessionActions();
  const router = useRouter();
  const isScreenFocused = useIsFocused();
  const [state, setState] = useState(IDLE_STATE);
  const abortControllerRef = useRef<AbortController>(null);

  function resetTest(): void {
    abortControllerRef.current?.abort();
    setState(IDLE_STATE);
  }

  // Leaving the screen aborts the test.
  useEffect(() => {
    if (!isScreenFocused) return;
    return () => resetTest();
  }, [isScreenFocused]);

  function reportFailure(failure: ConnectFailure): void {
    setState({ isPending: false, failure });
    haptics.play('error');
    announceMessage({ tone: 'negative', ...failure });
  }

  async function startTest({ url, label, credentials }: ConnectionDraft): Promise<void> {
    if (state.isPending) return;
    // Two taps within one render both pass the check above.
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setState({ isPending: true, failure: null });
    Keyboard.dismiss();

    const { baseUrl } = url;
    const client = createHttpClient({ baseUrl, credentials, fetch });
    const error = await client.getStatus(signal).then(() => null, toEngineError);
    if (signal.aborted) return;
    if (error) {
      reportFailure(describeConnectFailure(error, url, network.getState()));
      return;
    }
    try {
      await connect({ baseUrl, label }, credentials);
      haptics.play('success');
      router.dismissTo('/');
    } catch {
      reportFailure(SAVE_FAILURE);
    }
  }

  return { ...state, startTest, resetTest };
}
