/** The prefix of each fake store's keys in `localStorage`. */
export const STORAGE_PREFIXES = { storage: 'storage.', secureStore: 'fakeKeychain.' } as const;
