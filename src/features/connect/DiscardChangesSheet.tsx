import { usePreventRemove } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/ui/buttons/Button';
import { Sheet, SheetHeader } from '@/ui/sheet/Sheet';

const TITLE = 'Discard changes?';

interface DiscardChangesSheetProps {
  onOpen: () => void;
  onDiscard?: () => void;
}

/** Asks before Back, or a swipe back, removes the enclosing form while it has typed text. */
export function DiscardChangesSheet({ onOpen, onDiscard }: DiscardChangesSheetProps): ReactElement {
  const { isDirty } = useFormState();
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [isDiscarded, setIsDiscarded] = useState(false);

  usePreventRemove(isDirty && !isDiscarded, (navigation) => {
    setBlockedNavigation(navigation);
    onOpen();
  });

  function closeSheet(): void {
    setBlockedNavigation(null);
  }

  function discardChanges(): void {
    setIsDiscarded(true);
    closeSheet();
    onDiscard?.();
    blockedNavigation?.repeat();
  }

  return (
    <Sheet label={TITLE} isOpen={blockedNavigation !== null} onClose={closeSheet}>
      <SheetHeader title={TITLE} description="What you typed is saved only after it passes Test." />
      <View>
        <Button label="Discard" variant="destructive" onPress={discardChanges} />
        <Button label="Keep editing" variant="plain" onPress={closeSheet} />
      </View>
    </Sheet>
  );
}
