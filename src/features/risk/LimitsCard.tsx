import type { ReactElement } from 'react';
import { useAmountFormat } from '@/components/AmountFormat';
import { QueryContent } from '@/components/query/QueryContent';
import { formatCount, formatDecimal, formatPercent } from '@/format/numbers';
import { getDailyLoss, type DailyLoss } from '@/model/figures/dailyLoss';
import { getExposurePercent } from '@/model/figures/displayChecks';
import type { RiskSnapshot } from '@/model/api/risk';
import { useAccount } from '@/queries/engineQueries';
import type { EngineQuery } from '@/queries/useEngineQuery';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { LimitMeter, LimitMeterSkeleton, type LimitStatus } from './LimitMeter';

const ABOVE_EQUITY_STATUS: LimitStatus = { text: 'Above equity', tone: 'warning' };
const DAILY_LOSS_STATUSES: Partial<Record<DailyLoss['level'], LimitStatus>> = {
  warning: { text: 'Near the limit', tone: 'warning' },
  reached: { text: 'Limit reached', tone: 'negative' },
};

function formatPositionCount({ openPositions, maxPositions }: RiskSnapshot): string {
  if (maxPositions === 0) return formatCount(openPositions, 'position');
  return `${formatDecimal(openPositions, 0)} of ${formatCount(maxPositions, 'position')}`;
}

function ExposureMeter({ risk }: { risk: RiskSnapshot }): ReactElement {
  const { formatAmount } = useAmountFormat();
  const account = useAccount();
  const percent = getExposurePercent(risk, account.data?.equity);
  const exposure = formatAmount(risk.exposure, { decimals: 0 });
  const equity = formatAmount(account.data?.equity ?? null, { decimals: 0 });
  return (
    <LimitMeter
      label="Exposure"
      value={formatPercent(percent)}
      percent={percent}
      status={percent !== null && percent > 100 ? ABOVE_EQUITY_STATUS : undefined}
      // The card turns grey with the risk response only, so a stale equity would look current.
      startCaption={account.isFresh ? `${exposure} of ${equity} equity` : exposure}
      endCaption={formatPositionCount(risk)}
    />
  );
}

function DailyLossMeter({ risk }: { risk: RiskSnapshot }): ReactElement {
  const { formatAmount } = useAmountFormat();
  const dailyLoss = getDailyLoss(risk);
  const label = 'Daily loss used';
  const usedAmount = formatAmount(risk.dailyLossUsed);
  if (!dailyLoss) {
    return (
      <LimitMeter label={label} value={usedAmount} percent={null} startCaption="No limit set" />
    );
  }

  const { level, usedPercent, remainingAmount, excessAmount } = dailyLoss;
  return (
    <LimitMeter
      label={label}
      value={formatPercent(usedPercent, 0)}
      percent={usedPercent}
      status={DAILY_LOSS_STATUSES[level]}
      startCaption={`${usedAmount} of ${formatAmount(risk.dailyLossLimit)}`}
      endCaption={
        excessAmount > 0
          ? `${formatAmount(excessAmount)} over`
          : `${formatAmount(remainingAmount)} left`
      }
    />
  );
}

export function LimitsCard({ risk }: { risk: EngineQuery<RiskSnapshot> }): ReactElement {
  const skeleton = (
    <>
      <LimitMeterSkeleton />
      <Divider />
      <LimitMeterSkeleton />
    </>
  );
  return (
    <Card>
      <QueryContent query={risk} subject="Limits" skeleton={skeleton}>
        {(riskData) => (
          <>
            <ExposureMeter risk={riskData} />
            <Divider />
            <DailyLossMeter risk={riskData} />
          </>
        )}
      </QueryContent>
    </Card>
  );
}
