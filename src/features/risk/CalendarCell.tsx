import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAmountFormat } from '@/components/AmountFormat';
import { getRoundedSign } from '@/format/numbers';
import type { CalendarDay } from '@/model/figures/pnlCalendar';
import { FittedFigure } from '@/ui/FittedFigure';
import { getSpokenText } from '@/ui/getSpokenText';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import { applyOpacity, getSignTone, MutedContext, useColors, useToneColor } from '@/ui/theme';

const EMPTY_CELL_OPACITY = 0.35;
/** The primary text color keeps a contrast of 4.5:1 on the strongest tint, in both themes. */
const TINT_PERCENT = { min: 10, max: 45 };

function useCellColor(pnl: number | null, maxMagnitude: number): string {
  const colors = useColors();
  const isMuted = use(MutedContext);
  const color = useToneColor(getSignTone(pnl));
  if (pnl === null) return applyOpacity(colors.surfaceRaised, EMPTY_CELL_OPACITY);
  if (isMuted || getRoundedSign(pnl) === 0) return colors.surfaceRaised;
  const { min, max } = TINT_PERCENT;
  const tintPercent = Math.round(min + ((max - min) * Math.abs(pnl)) / maxMagnitude);
  return applyOpacity(color, tintPercent / 100);
}

interface CalendarCellProps {
  day: CalendarDay;
  monthName: string;
  /** The magnitude of the result that gets the strongest tint. */
  maxMagnitude: number;
}

export function CalendarCell({ day, monthName, maxMagnitude }: CalendarCellProps): ReactElement {
  const { formatAmount } = useAmountFormat();
  const { dayOfMonth, pnl } = day;
  const backgroundColor = useCellColor(pnl, maxMagnitude);
  const dayLabel = (
    <Text
      variant="label"
      weight="regular"
      tone={pnl === null ? 'secondary' : 'primary'}
      style={layoutStyles.centeredText}
    >
      {dayOfMonth}
    </Text>
  );
  if (pnl === null) {
    return (
      <View aria-hidden style={[styles.cell, { backgroundColor }]}>
        {dayLabel}
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={getSpokenText(
        `${monthName} ${dayOfMonth}: ${formatAmount(pnl, { isSigned: true })}`,
      )}
      style={[styles.cell, { backgroundColor }]}
    >
      {dayLabel}
      <FittedFigure
        text={formatAmount(pnl, { isSigned: true, isCompact: true })}
        variant="label"
        weight="semibold"
        style={layoutStyles.centeredText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: 46,
    borderRadius: 10,
    paddingVertical: 8,
    paddingHorizontal: 2,
    gap: 2,
  },
});
