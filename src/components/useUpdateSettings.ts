import type { Settings } from '@/model/settings';
import { useSessionActions } from '@/session/SessionContext';
import { showToast } from '@/ui/toast';

/** Changes settings. If they cannot be stored, the change is undone and a toast says so. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { updateSettings } = useSessionActions();
  return (changes) => {
    updateSettings(changes).catch(() =>
      showToast({
        tone: 'negative',
        title: 'Setting not saved',
        detail: 'The phone’s storage could not be written.',
      }),
    );
  };
}
