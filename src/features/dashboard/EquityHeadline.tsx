import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAmountFormat } from '@/components/AmountFormat';
import { useUpdateSettings } from '@/components/useUpdateSettings';
import { formatSignedPercent, UNKNOWN_VALUE } from '@/format/numbers';
import { formatDate, getStartOfDay } from '@/format/time';
import type { Account } from '@/model/api/account';
import { getDailyPnlPercent } from '@/model/figures/displayChecks';
import type { EquityPoint } from '@/model/api/performance';
import { ChangeFlash } from '@/ui/feedback/ChangeFlash';
import type { ScrubStore } from '@/ui/charts/scrubStore';
import { FittedFigure } from '@/ui/FittedFigure';
import { Icon } from '@/ui/Icon';
import { RowPressable } from '@/ui/buttons/RowPressable';
import { TextSkeleton } from '@/ui/feedback/Skeleton';
import { Text } from '@/ui/Text';
import { getSignTone } from '@/ui/theme';
import { useToday } from '@/ui/useClockValue';
import { useSelectionHandler } from '@/ui/inputs/useSelectionHandler';

interface Headline {
  label: string;
  equity: number;
  change: number;
  changePercent: number | null;
  period: string;
}

function getAccountHeadline(account: Account, today: number): Headline {
  return {
    label: 'Equity',
    equity: account.equity,
    change: account.dailyPnl,
    changePercent: getDailyPnlPercent(account),
    period:
      getStartOfDay(account.asOf) === today ? 'today' : `on ${formatDate(account.asOf, today)}`,
  };
}

function getPointHeadline(point: EquityPoint, firstPoint: EquityPoint, today: number): Headline {
  const change = point.equity - firstPoint.equity;
  return {
    label: `Equity · ${formatDate(point.t, today)}`,
    equity: point.equity,
    change,
    changePercent: firstPoint.equity > 0 ? (change * 100) / firstPoint.equity : null,
    period: `since ${formatDate(firstPoint.t, today)}`,
  };
}

function HideAmountsButton(): ReactElement {
  const { isMasked } = useAmountFormat();
  const updateSettings = useSelectionHandler(useUpdateSettings());
  return (
    <RowPressable
      role="switch"
      aria-label="Hide amounts"
      aria-checked={isMasked}
      onPress={() => updateSettings({ hideAmounts: !isMasked })}
      style={styles.eye}
    >
      <Icon icon={isMasked ? EyeOff : Eye} tone="secondary" size={16} />
    </RowPressable>
  );
}

interface EquityHeadlineProps {
  account: Account;
  points: readonly EquityPoint[] | undefined;
  scrubStore: ScrubStore;
}

/** The account's equity and daily P/L, or the point of the curve that is under the finger. */
export function EquityHeadline({ account, points, scrubStore }: EquityHeadlineProps): ReactElement {
  const { formatAmount } = useAmountFormat();
  const today = useToday();
  const scrubIndex = useStore(scrubStore);
  const point = scrubIndex === null ? undefined : points?.[scrubIndex];
  const { label, equity, change, changePercent, period } =
    point && points?.[0]
      ? getPointHeadline(point, points[0], today)
      : getAccountHeadline(account, today);

  return (
    <View style={styles.headline}>
      <View style={styles.labelRow}>
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <HideAmountsButton />
      </View>
      <FittedFigure text={formatAmount(equity)} variant="display" hasMutedDecimals />
      <View style={styles.changeRow}>
        <ChangeFlash value={account.dailyPnl}>
          <Text weight="medium" tone={getSignTone(change)} isTabular>
            {`${formatAmount(change, { isSigned: true })} (${formatSignedPercent(changePercent)})`}
          </Text>
        </ChangeFlash>
        <Text tone="secondary">{period}</Text>
      </View>
    </View>
  );
}

/** Keeps the headline's layout while the account cannot be read. `children` say so. */
export function UnknownEquityHeadline({ children }: { children: ReactElement }): ReactElement {
  return (
    <View accessible style={styles.headline}>
      <Text variant="caption" tone="secondary">
        Equity
      </Text>
      <Text variant="display" tone="secondary">
        {UNKNOWN_VALUE}
      </Text>
      {children}
    </View>
  );
}

export function EquityHeadlineSkeleton(): ReactElement {
  return (
    <View style={styles.headline}>
      <TextSkeleton variant="caption" width={56} />
      <TextSkeleton variant="display" width="72%" />
      <TextSkeleton variant="body" width="52%" />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { paddingTop: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', zIndex: 1 },
  // The 44 pt touch target overlaps the lines above and below.
  eye: { marginVertical: -13, paddingLeft: 6, justifyContent: 'center' },
  changeRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5 },
});
