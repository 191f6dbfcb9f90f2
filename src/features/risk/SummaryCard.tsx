import type { ReactElement } from 'react';
import { useAmountFormat } from '@/components/AmountFormat';
import { formatCount, formatPercent } from '@/format/numbers';
import { formatTradingDate } from '@/format/time';
import type { PerformanceStats } from '@/model/api/performance';
import { getExtremeDays, getMaxDrawdown, getNetPnl } from '@/model/figures/performanceSummary';
import { Card } from '@/ui/Card';
import { Stat } from '@/ui/Stat';
import { StatGrid } from '@/ui/StatGrid';
import { Text } from '@/ui/Text';
import { getSignTone } from '@/ui/theme';
import { useToday } from '@/ui/useClockValue';
import { useIsTextLarge } from '@/ui/useIsTextLarge';
import { TradeSplit } from './TradeSplit';

interface PnlStatProps {
  label: string;
  pnl: number | null | undefined;
  detail: string | undefined;
}

function PnlStat({ label, pnl = null, detail }: PnlStatProps): ReactElement {
  const value = useAmountFormat().formatAmount(pnl, { isSigned: true });
  return <Stat label={label} value={value} tone={getSignTone(pnl)} detail={detail} />;
}

export function SummaryCard({ stats }: { stats: PerformanceStats }): ReactElement {
  const { formatAmount } = useAmountFormat();
  const today = useToday();
  const columnCount = useIsTextLarge() ? 1 : 2;
  const drawdown = getMaxDrawdown(stats.equityCurve);
  const drawdownPercent = drawdown?.percent ?? null;
  const { best, worst } = getExtremeDays(stats.dailyPnl) ?? {};

  return (
    <Card>
      <Text role="heading" variant="heading">
        How did it go?
      </Text>
      <StatGrid columnCount={columnCount}>
        <PnlStat
          label="Net P/L"
          pnl={getNetPnl(stats.dailyPnl)}
          detail={`In ${formatCount(stats.rangeDays, 'day')}`}
        />
        <Stat
          label="Max drawdown"
          value={formatPercent(drawdownPercent, 2)}
          tone={getSignTone(drawdownPercent)}
          detail={drawdown ? formatAmount(drawdown.amount) : undefined}
        />
        <PnlStat
          label="Best day"
          pnl={best?.pnl}
          detail={best && formatTradingDate(best.date, today)}
        />
        <PnlStat
          label="Worst day"
          pnl={worst?.pnl}
          detail={worst && formatTradingDate(worst.date, today)}
        />
      </StatGrid>
      {stats.trades > 0 && <TradeSplit stats={stats} />}
    </Card>
  );
}
