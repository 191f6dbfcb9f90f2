import type { ReactElement } from 'react';
import { QueryContent } from '@/components/query/QueryContent';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { TabScreen } from '@/components/screen/TabScreen';
import { ControlsCard } from '@/controls/ControlsCard';
import { useAccount, usePerformance } from '@/queries/engineQueries';
import { useScrubStore } from '@/ui/charts/scrubStore';
import { Alerts } from './Alerts';
import { BalancesCard } from './BalancesCard';
import { EngineTitle } from './EngineTitle';
import { EquityCurve } from './EquityCurve';
import { EquityHeadline, EquityHeadlineSkeleton, UnknownEquityHeadline } from './EquityHeadline';

const CHART_RANGE_DAYS = 30;

export function DashboardScreen(): ReactElement {
  const account = useAccount();
  const performance = usePerformance(CHART_RANGE_DAYS);
  const scrubStore = useScrubStore();
  // Drawing the curve evaluates echarts and Skia, which must not delay the account's figures.
  const isAccountLoading = !account.data && !account.error;
  const curve = isAccountLoading ? { ...performance, data: undefined } : performance;

  return (
    <TabScreen title={<EngineTitle />} staleDataTime={account.staleDataTime}>
      <ScreenScrollView>
        <Alerts />
        <QueryContent
          query={account}
          subject="Account"
          skeleton={<EquityHeadlineSkeleton />}
          renderNotLoaded={(message) => <UnknownEquityHeadline>{message}</UnknownEquityHeadline>}
        >
          {(accountData) => (
            <EquityHeadline
              account={accountData}
              points={curve.data?.equityCurve}
              scrubStore={scrubStore}
            />
          )}
        </QueryContent>
        <EquityCurve performance={curve} asOf={account.data?.asOf} scrubStore={scrubStore} />
        <BalancesCard account={account} />
        <ControlsCard />
      </ScreenScrollView>
    </TabScreen>
  );
}
