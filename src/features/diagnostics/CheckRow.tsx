import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CheckResult } from '@/engine/diagnostics/report';
import { formatLatency } from '@/format/time';
import { IconBadge } from '@/ui/IconBadge';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import { ProblemList } from './ProblemList';
import { STATUS_APPEARANCES } from './statusAppearances';

interface CheckRowProps {
  result: CheckResult;
  isRunning: boolean;
}

export function CheckRow({ result, isRunning }: CheckRowProps): ReactElement {
  const { title, status, problems, help, latencyMs } = result;
  const { icon, tone } = STATUS_APPEARANCES[status];
  const summary = isRunning ? 'Checking…' : result.summary;
  const latency = latencyMs === undefined ? null : formatLatency(latencyMs);
  const label = [title, status, summary, latency].filter(Boolean).join(', ');

  return (
    <View style={styles.row}>
      <View accessible role="group" aria-label={label} style={styles.header}>
        <IconBadge icon={icon} tone={isRunning ? 'accent' : tone} isPending={isRunning} />
        <View style={layoutStyles.fill}>
          <View style={layoutStyles.spreadRow}>
            <Text weight="medium">{title}</Text>
            {latency !== null && (
              <Text variant="caption" tone="secondary" isTabular>
                {latency}
              </Text>
            )}
          </View>
          <Text variant="caption" tone={status === 'passed' ? 'secondary' : tone}>
            {summary}
          </Text>
        </View>
      </View>
      {problems && <ProblemList problems={problems} />}
      {help !== undefined && (
        <Text variant="caption" tone="secondary">
          {help}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12, gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
