import type { KeyValueStore } from '@/services/Services';

export interface MemoryStore extends KeyValueStore {
  items: Map<string, string>;
}

export function createMemoryStore(): MemoryStore {
  const items = new Map<string, string>();
  return {
    items,
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    removeItem: (key) => Promise.resolve(void items.delete(key)),
  };
}
