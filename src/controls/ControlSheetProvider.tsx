import { useState, type ReactElement, type ReactNode } from 'react';
import { Sheet } from '@/ui/sheet/Sheet';
import { SheetPreloader } from '@/ui/sheet/SheetPreloader';
import { useFlattenRun, useIsActionPending } from './ControllerProvider';
import { ACTION_LABELS } from './controlMessages';
import { FlattenProgressContent } from './flatten/FlattenProgressContent';
import { FlattenSheetContent } from './flatten/FlattenSheetContent';
import { useFlattenPolling } from './flatten/useFlattenPolling';
import { OpenSheetContext, type ControlSheetName } from './OpenSheetContext';
import { ConfirmationContent } from './sheets/ConfirmationContent';

/** Renders the one sheet in which every control is confirmed. */
export function ControlSheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [name, setName] = useState<ControlSheetName>('stop');
  const [isOpen, setIsOpen] = useState(false);
  const flattenRun = useFlattenRun();
  const isFlattenPending = useIsActionPending('flatten');
  // Follows a flatten on every screen until it times out.
  useFlattenPolling(flattenRun?.hasTimedOut ? null : flattenRun);

  // A rejected flatten, and one in demo mode, have no progress to show.
  if (isOpen && name === 'flattenProgress' && !isFlattenPending && !flattenRun) setIsOpen(false);

  const openSheet = (sheetName: ControlSheetName): void => {
    setName(sheetName);
    setIsOpen(true);
  };
  const closeSheet = (): void => setIsOpen(false);

  let content: ReactElement;
  if (name === 'flattenProgress') {
    content = <FlattenProgressContent onStop={() => setName('stop')} onClose={closeSheet} />;
  } else if (name === 'flatten') {
    content = (
      <FlattenSheetContent
        isOpen={isOpen}
        onSending={() => setName('flattenProgress')}
        onCancel={closeSheet}
      />
    );
  } else {
    content = (
      <ConfirmationContent
        key={name}
        action={name}
        isOpen={isOpen}
        onSending={closeSheet}
        onCancel={closeSheet}
      />
    );
  }

  return (
    <OpenSheetContext value={openSheet}>
      {children}
      <SheetPreloader />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        label={name === 'flattenProgress' ? 'Flatten progress' : ACTION_LABELS[name]}
      >
        {content}
      </Sheet>
    </OpenSheetContext>
  );
}
