import { Activity, useEffect, useState, type ReactElement } from 'react';
import { SheetPanel } from './SheetPanel';

/** Leaves the first reads and the chart time to finish. */
const PRELOAD_DELAY_MS = 1000;

/**
 * Evaluates the sheet's libraries after launch, so that the first tap on a control does not.
 * React renders a hidden `Activity` at idle priority, and runs none of its effects.
 */
export function SheetPreloader(): ReactElement | null {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isDue) return null;
  return (
    <Activity mode="hidden">
      <SheetPanel isOpen={false} onClose={() => undefined}>
        {null}
      </SheetPanel>
    </Activity>
  );
}
