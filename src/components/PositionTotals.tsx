import type { ReactElement } from 'react';
import { formatCount } from '@/format/numbers';
import type { List } from '@/model/parsing/list';
import type { Position } from '@/model/api/position';
import { sumPositions, type Total } from '@/model/positions/positionTotals';
import { Stat, StatRow } from '@/ui/Stat';
import { getSignTone } from '@/ui/theme';
import { useAmountFormat } from './AmountFormat';

function describeMissingValues(total: Total | undefined): string | undefined {
  return total?.missingCount
    ? `Excludes ${formatCount(total.missingCount, 'position')}`
    : undefined;
}

/** The market value and unrealized P/L of all positions. Undefined `positions` shows skeletons. */
export function PositionTotals({ positions }: { positions?: List<Position> }): ReactElement {
  const { formatAmount } = useAmountFormat();
  const marketValue = positions && sumPositions(positions, 'marketValue');
  const pnl = positions && sumPositions(positions, 'unrealizedPnl');
  return (
    <StatRow>
      <Stat
        label="Market value"
        value={marketValue && formatAmount(marketValue.value)}
        note={describeMissingValues(marketValue)}
      />
      <Stat
        label="Unrealized P/L"
        value={pnl && formatAmount(pnl.value, { isSigned: true })}
        tone={getSignTone(pnl?.value ?? null)}
        note={describeMissingValues(pnl)}
      />
    </StatRow>
  );
}
