import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAmountFormat } from '@/components/AmountFormat';
import { formatDate, formatTime, getStartOfDay } from '@/format/time';
import type { EquityPoint } from '@/model/api/performance';
import type { ScrubStore } from '@/ui/charts/scrubStore';
import { Stat } from '@/ui/Stat';
import { useToday } from '@/ui/useClockValue';

/** A point of today has its time, because the curve is read less often than Dashboard's equity. */
function formatPointTime(time: number, today: number): string {
  return getStartOfDay(time) === today ? `Today, ${formatTime(time)}` : formatDate(time, today);
}

interface CurveHeadlineProps {
  points: readonly EquityPoint[] | undefined;
  isLoading: boolean;
  scrubStore: ScrubStore;
}

/** The point of the equity curve that is under the finger, or its last point. */
export function CurveHeadline({ points, isLoading, scrubStore }: CurveHeadlineProps): ReactElement {
  const { formatAmount } = useAmountFormat();
  const today = useToday();
  const scrubIndex = useStore(scrubStore);
  const point = points?.at(scrubIndex ?? -1);
  return (
    <Stat
      label={point ? `Equity · ${formatPointTime(point.t, today)}` : 'Equity'}
      value={isLoading ? undefined : formatAmount(point?.equity ?? null)}
    />
  );
}
