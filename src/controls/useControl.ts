import type { ControlAction } from '@/model/api/control';
import { getDisabledReason, type DisabledReason } from '@/model/controlRules';
import { useFreshStatus } from '@/queries/engineQueries';
import { useIsEngineOffline } from '@/queries/useEngineQuery';
import { useServices } from '@/services/ServicesContext';
import { useIsActionPending } from './ControllerProvider';
import { ACTION_LABELS } from './controlMessages';
import { useOpenControlSheet } from './OpenSheetContext';

interface Control {
  label: string;
  disabledReason: DisabledReason | null;
  isDisabled: boolean;
  isPending: boolean;
  /** Opens the confirmation sheet. Does nothing while the control is pending. */
  onPress: () => void;
}

/** The state of a button for `action`. */
export function useControl(action: ControlAction): Control {
  const { haptics } = useServices();
  const openSheet = useOpenControlSheet();
  const isPending = useIsActionPending(action);
  const disabledReason = getDisabledReason(action, useFreshStatus(), useIsEngineOffline());
  return {
    label: ACTION_LABELS[action],
    disabledReason,
    isDisabled: disabledReason !== null,
    isPending,
    onPress: () => {
      if (isPending) return;
      haptics.play('press');
      openSheet(action);
    },
  };
}
