import type { ReactElement } from 'react';
import { formatTimestamp } from '@/format/time';
import { useConnectionProblem } from '@/queries/useConnectionProblem';
import { Text } from '@/ui/Text';
import { useToday } from '@/ui/useClockValue';

/** The time of stale data, unless the connection banner already gives it. */
export function LastUpdatedLabel({ time }: { time: number }): ReactElement | null {
  const today = useToday();
  if (useConnectionProblem() !== null) return null;
  return (
    <Text variant="label" tone="secondary">
      Last updated {formatTimestamp(time, today)}
    </Text>
  );
}
