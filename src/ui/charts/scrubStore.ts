import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

/**
 * The index of the point under the finger, or null. Only the headline subscribes, with zustand's
 * `useStore`, so scrubbing renders nothing else.
 */
export type ScrubStore = StoreApi<number | null>;

export function useScrubStore(): ScrubStore {
  const [store] = useState(() => createStore<number | null>(() => null));
  return store;
}
