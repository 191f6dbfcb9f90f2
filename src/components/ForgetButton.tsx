import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/buttons/Button';
import { ForgetSheet } from './ForgetSheet';

/** Offers Forget on a screen from which Settings cannot be reached. */
export function ForgetButton({ isDisabled }: { isDisabled?: boolean }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label="Forget"
        variant="destructive"
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      <ForgetSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
