import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAmountFormat } from '@/components/AmountFormat';
import { formatCount } from '@/format/numbers';
import { MONTH_NAMES } from '@/format/time';
import type { DailyPnl } from '@/model/api/performance';
import { getNetPnl } from '@/model/figures/performanceSummary';
import { createCalendarWeeks, getDaysOfMonth, getTradingMonths } from '@/model/figures/pnlCalendar';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/buttons/IconButton';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import { getSignTone } from '@/ui/theme';
import { useSelectionHandler } from '@/ui/inputs/useSelectionHandler';
import { CalendarCell } from './CalendarCell';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

interface MonthProps {
  /** YYYY-MM. */
  month: string;
  /** The results of `month`. */
  days: readonly DailyPnl[];
}

function getMonthName(month: string): string {
  return MONTH_NAMES[Number(month.slice(5)) - 1] ?? month;
}

function MonthTitle({ month, days }: MonthProps): ReactElement {
  const { formatAmount } = useAmountFormat();
  const netPnl = getNetPnl(days);
  return (
    <View aria-live="polite" style={layoutStyles.fill}>
      <Text role="heading" variant="heading">
        {getMonthName(month)} {month.slice(0, 4)}
      </Text>
      <Text variant="caption" tone="secondary">
        <Text variant="caption" weight="medium" tone={getSignTone(netPnl)} isTabular>
          {formatAmount(netPnl, { isSigned: true })}
        </Text>
        {` in ${formatCount(days.length, 'trading day')}`}
      </Text>
    </View>
  );
}

function MonthGrid({ month, days }: MonthProps): ReactElement {
  const weeks = createCalendarWeeks(month, days);
  const maxMagnitude = days.reduce((max, day) => Math.max(max, Math.abs(day.pnl)), 0);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_NAMES.slice(0, weeks[0]?.length).map((name) => (
          <Text
            key={name}
            variant="label"
            tone="secondary"
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {name}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, weekdayIndex) => (
            <View key={weekdayIndex} style={layoutStyles.fill}>
              {day && (
                <CalendarCell
                  day={day}
                  monthName={getMonthName(month)}
                  maxMagnitude={maxMagnitude}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** The daily results, one month at a time. Renders nothing without any. */
export function CalendarCard({ days }: { days: readonly DailyPnl[] }): ReactElement | null {
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const selectMonth = useSelectionHandler(setSelectedMonth);
  const months = getTradingMonths(days);
  // A shorter range may not include the selected month.
  const month = months.find((candidate) => candidate === selectedMonth) ?? months.at(-1);
  if (month === undefined) return null;

  const previousMonth = months[months.indexOf(month) - 1];
  const nextMonth = months[months.indexOf(month) + 1];
  const daysOfMonth = getDaysOfMonth(days, month);
  return (
    <Card>
      <View style={styles.header}>
        <MonthTitle month={month} days={daysOfMonth} />
        {months.length > 1 && (
          <>
            <IconButton
              icon={ChevronLeft}
              label="Previous month"
              isDisabled={previousMonth === undefined}
              onPress={() => selectMonth(previousMonth)}
            />
            <IconButton
              icon={ChevronRight}
              label="Next month"
              isDisabled={nextMonth === undefined}
              onPress={() => selectMonth(nextMonth)}
            />
          </>
        )}
      </View>
      <MonthGrid month={month} days={daysOfMonth} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the last chevron, not its touch target, with the card's content.
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -12 },
  // Seven amounts in a row need part of the card's padding.
  grid: { gap: 3, marginHorizontal: -6, marginBottom: -6 },
  week: { flexDirection: 'row', gap: 3 },
  weekday: { flex: 1, textAlign: 'center', paddingBottom: 2 },
});
