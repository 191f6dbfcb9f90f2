import { Platform } from 'react-native';
import { describeEngineError } from '@/engine/describeEngineError';
import type { EngineError } from '@/engine/EngineError';
import type { EngineUrl } from '@/model/connection/engineUrl';
import type { NetworkState } from '@/services/Services';

export interface ConnectFailure {
  /** The field that most likely caused the failure, or null if none did. */
  fieldName: 'url' | 'token' | null;
  title: string;
  detail: string;
}

export const SAVE_FAILURE: ConnectFailure = {
  fieldName: null,
  title: 'Couldn’t save the connection',
  detail: 'The engine answered, but this phone’s keychain or storage failed. Test again.',
};

/** `fetch` reports every network failure alike, so these are the causes that fit `url`. */
function getNetworkHints({ isEncrypted, isPrivate }: EngineUrl): string[] {
  const hints: string[] = [];
  if (isEncrypted) hints.push('Its certificate must be trusted.');
  if (isEncrypted && isPrivate) hints.push('If it has none, put http:// before the address.');
  // The first request can fail while the permission prompt is open.
  if (isPrivate && Platform.OS === 'ios') {
    hints.push('Allow Local Network access for this app, then test again.');
  }
  return hints;
}

export function describeConnectFailure(
  error: EngineError,
  url: EngineUrl,
  networkState: NetworkState,
): ConnectFailure {
  const { title, detail } = describeEngineError(error);
  if (error.kind === 'unauthorized') return { fieldName: 'token', title, detail };
  if (error.kind !== 'unreachable') return { fieldName: 'url', title, detail };
  if (networkState === 'offline') {
    return { fieldName: null, title, detail: 'This phone is offline. Reconnect and test again.' };
  }
  return { fieldName: 'url', title, detail: [detail, ...getNetworkHints(url)].join(' ') };
}
