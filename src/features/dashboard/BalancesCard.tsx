import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAmountFormat } from '@/components/AmountFormat';
import { QueryContent } from '@/components/query/QueryContent';
import { formatCount, formatPercent } from '@/format/numbers';
import type { Account } from '@/model/api/account';
import { getExposurePercent } from '@/model/figures/displayChecks';
import type { RiskSnapshot } from '@/model/api/risk';
import { useSecondaryRisk } from '@/queries/engineQueries';
import { useIsEngineOffline, type EngineQuery } from '@/queries/useEngineQuery';
import { Card } from '@/ui/Card';
import { layoutStyles } from '@/ui/layoutStyles';
import { PROGRESS_BAR_HEIGHT, ProgressBar } from '@/ui/feedback/ProgressBar';
import { RowPressable } from '@/ui/buttons/RowPressable';
import { Skeleton, TextSkeleton } from '@/ui/feedback/Skeleton';
import { Stat, StatRow } from '@/ui/Stat';
import { Text } from '@/ui/Text';
import { MutedContext } from '@/ui/theme';

function Exposure({
  risk,
  equity,
}: {
  risk: RiskSnapshot;
  equity: number | undefined;
}): ReactElement {
  const router = useRouter();
  const percent = getExposurePercent(risk, equity);
  return (
    <RowPressable onPress={() => router.navigate('/positions')} style={styles.exposure}>
      <View style={layoutStyles.spreadRow}>
        <Text variant="caption" tone="secondary">
          {formatCount(risk.openPositions, 'position')}
        </Text>
        <Text variant="caption" weight="medium" isTabular>
          {formatPercent(percent)} invested
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar label="Invested" percent={percent ?? 0} />
      </View>
    </RowPressable>
  );
}

export function BalancesCard({ account }: { account: EngineQuery<Account> }): ReactElement {
  const { formatAmount } = useAmountFormat();
  const risk = useSecondaryRisk();
  const isOffline = useIsEngineOffline();
  // The headline above already shows the account's error, so these amounts only read as unknown.
  const isLoading = !account.data && !account.error && !isOffline;
  const formatBalance = (amount: number | undefined): string | undefined =>
    isLoading ? undefined : formatAmount(amount ?? null);

  return (
    <Card>
      <MutedContext value={!account.isFresh}>
        <StatRow>
          <Stat label="Cash" value={formatBalance(account.data?.cash)} />
          <Stat label="Buying power" value={formatBalance(account.data?.buyingPower)} />
        </StatRow>
      </MutedContext>
      <QueryContent
        query={risk}
        subject="Exposure"
        skeleton={
          <View style={styles.exposure}>
            <TextSkeleton variant="caption" width="30%" />
            <Skeleton height={PROGRESS_BAR_HEIGHT} />
          </View>
        }
      >
        {(riskData) => <Exposure risk={riskData} equity={account.data?.equity} />}
      </QueryContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The padding makes the touch target 44 pt high without adding to the card's height.
  exposure: { gap: 8, paddingVertical: 6, marginVertical: -6 },
});
