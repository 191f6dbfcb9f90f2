import type { Settings } from '@/model/settings';
import { useSessionActions } from '@/session/SessionContext';
import { showStorageFailure } from './showStorageFailure';

/** Changes settings. If they cannot be stored, the change is undone and a toast says so. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { updateSettings } = useSessionActions();
  return (changes) => {
    updateSettings(changes).catch(() => showStorageFailure('Setting not saved'));
  };
}
