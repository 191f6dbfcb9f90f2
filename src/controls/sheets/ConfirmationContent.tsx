import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ModeChip } from '@/components/ModeChip';
import { requiresBiometrics } from '@/model/controlRules';
import { useIsEngineOffline } from '@/queries/useEngineQuery';
import { useSession } from '@/session/SessionContext';
import { Button } from '@/ui/buttons/Button';
import { Notice } from '@/ui/feedback/Notice';
import { SheetHeader } from '@/ui/sheet/Sheet';
import { describeConfirmation, type SimpleAction } from './describeConfirmation';
import { NotSentNotice } from './NotSentNotice';
import { UnmanagedPositionsNotice } from './UnmanagedPositionsNotice';
import { useConfirmation, type ConfirmationSheetProps } from './useConfirmation';

interface ConfirmationContentProps extends ConfirmationSheetProps {
  action: SimpleAction;
}

/** The sheet of every control but Flatten. */
export function ConfirmationContent({
  action,
  ...sheetProps
}: ConfirmationContentProps): ReactElement {
  const { mode, isPending, notSentMessage, confirm } = useConfirmation(action, sheetProps);
  const isOffline = useIsEngineOffline();
  const { title, description, confirmLabel } = describeConfirmation(
    action,
    useSession().label,
    mode,
  );
  const needsBiometrics = requiresBiometrics(action, mode);

  return (
    <>
      <SheetHeader title={title} description={description}>
        <ModeChip />
      </SheetHeader>
      {(action === 'stop' || action === 'paper') && <UnmanagedPositionsNotice />}
      {needsBiometrics && !notSentMessage && (
        <Notice
          icon={ScanFace}
          tone="primary"
          title="Biometrics required"
          detail="Nothing is sent until you’re verified."
        />
      )}
      <NotSentNotice message={notSentMessage} />
      <View>
        <Button
          label={confirmLabel}
          variant={needsBiometrics ? 'destructive' : 'primary'}
          isDisabled={isOffline}
          isPending={isPending}
          onPress={() => void confirm()}
        />
        <Button label="Cancel" variant="plain" onPress={sheetProps.onCancel} />
      </View>
    </>
  );
}
