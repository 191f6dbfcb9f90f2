import type { LucideIcon } from 'lucide-react-native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countChecks, summarizeReport, type CheckResult } from '@/engine/diagnostics/report';
import { formatTimestamp } from '@/format/time';
import { Button } from '@/ui/buttons/Button';
import { Card } from '@/ui/Card';
import { IconBadge } from '@/ui/IconBadge';
import { layoutStyles } from '@/ui/layoutStyles';
import { PROGRESS_BAR_HEIGHT } from '@/ui/feedback/ProgressBar';
import { Text } from '@/ui/Text';
import { useColors, useToneColor, type Tone } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { useToday } from '@/ui/useClockValue';
import { STATUS_APPEARANCES } from './statusAppearances';
import type { EngineCheck } from './useEngineCheck';

interface Headline {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail: string;
}

function getHeadline({ report, endTime, isOffline }: EngineCheck): Headline {
  if (endTime !== null) {
    const { status, title, counts } = summarizeReport(report);
    return { ...STATUS_APPEARANCES[status], title, detail: counts };
  }
  if (isOffline) {
    const detail = 'The check starts when the phone is back online.';
    return { icon: WifiOff, tone: 'warning', title: 'Offline', detail };
  }
  const detail = `${report.length - countChecks(report, 'pending')} of ${report.length} checks done`;
  return { icon: Stethoscope, tone: 'accent', title: 'Checking your engine', detail };
}

function getButtonLabel({ isOffline, isRunning }: EngineCheck): string {
  if (isOffline) return 'Check again when online';
  return isRunning ? 'Checking…' : 'Check again';
}

function ResultSegment({ status }: Pick<CheckResult, 'status'>): ReactElement {
  const { tone } = STATUS_APPEARANCES[status];
  const toneColor = useToneColor(tone);
  const trackColor = useColors().surfaceRaised;
  const backgroundColor = tone === 'secondary' ? trackColor : toneColor;
  return <View style={[styles.segment, { backgroundColor }]} />;
}

interface ReportSummaryCardProps {
  check: EngineCheck;
  baseUrl: string;
}

export function ReportSummaryCard({ check, baseUrl }: ReportSummaryCardProps): ReactElement {
  const { report, endTime, isOffline, isRunning, restart } = check;
  const { icon, tone, title, detail } = getHeadline(check);
  const today = useToday();

  return (
    <Card>
      <View style={styles.headline}>
        <IconBadge icon={icon} tone={tone} size="large" />
        <View accessible role="heading" style={layoutStyles.fill}>
          <Text variant="figure">{title}</Text>
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        </View>
      </View>
      <View aria-hidden style={styles.segments}>
        {report.map((result) => (
          <ResultSegment key={result.title} status={result.status} />
        ))}
      </View>
      <View style={layoutStyles.row}>
        <Text variant="caption" tone="secondary" numberOfLines={1} style={layoutStyles.fill}>
          {baseUrl}
        </Text>
        {endTime !== null && (
          <Text variant="caption" tone="secondary" style={layoutStyles.shrink}>
            Checked {formatTimestamp(endTime, today)}
          </Text>
        )}
      </View>
      <Button
        label={getButtonLabel(check)}
        variant="secondary"
        isCompact
        isPending={isRunning}
        isDisabled={isOffline}
        onPress={restart}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 4 },
  segments: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: PROGRESS_BAR_HEIGHT, borderRadius: RADIUS.pill },
});
