import { useRouter, type Href } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useAmountFormat } from '@/components/AmountFormat';
import { useServerClockValue } from '@/components/useServerClockValue';
import { truncateText } from '@/format/text';
import { formatDuration, formatTimestamp } from '@/format/time';
import type { Alert } from '@/model/alerts';
import type { DailyLoss } from '@/model/figures/dailyLoss';
import type { EngineStatus } from '@/model/api/status';
import { useSecondaryRisk, useStatus } from '@/queries/engineQueries';
import { useLogs } from '@/queries/feedQueries';
import { Icon } from '@/ui/Icon';
import { Notice } from '@/ui/feedback/Notice';
import { RowPressable } from '@/ui/buttons/RowPressable';
import { MESSAGE_ICONS, type Message } from '@/ui/feedback/toast';
import { useToday } from '@/ui/useClockValue';

const ERROR_LOG_INTERVAL_MS = 30_000;
const MAX_LOG_MESSAGE_LENGTH = 160;

interface AlertLinkProps extends Message {
  /** The screen that explains the alert. */
  href: Href;
  /** The `staleDataTime` of the query behind the alert. */
  staleDataTime?: number | null;
}

function AlertLink({ tone, title, detail, href, staleDataTime }: AlertLinkProps): ReactElement {
  const router = useRouter();
  const today = useToday();
  const age = typeof staleDataTime === 'number' && `As of ${formatTimestamp(staleDataTime, today)}`;
  const fullDetail = [age, detail].filter(Boolean).join(' · ') || undefined;
  return (
    <RowPressable
      role="link"
      aria-label={[title, fullDetail].filter(Boolean).join('. ')}
      onPress={() => router.navigate(href)}
    >
      <Notice
        icon={MESSAGE_ICONS[tone]}
        tone={tone}
        title={title}
        detail={fullDetail}
        maxDetailLines={2}
      >
        <Icon icon={ChevronRight} tone={tone} size={18} />
      </Notice>
    </RowPressable>
  );
}

function EngineErrorAlert(): ReactElement {
  const today = useToday();
  const { staleDataTime } = useStatus();
  const entry = useLogs({ level: 'error' }, { intervalMs: ERROR_LOG_INTERVAL_MS }).data?.items[0];
  const detail = entry
    ? `${formatTimestamp(entry.ts, today)} ${truncateText(entry.message, MAX_LOG_MESSAGE_LENGTH)}`
    : 'Open the log for the cause.';
  return (
    <AlertLink
      tone="negative"
      title="Engine error"
      detail={detail}
      href="/log"
      staleDataTime={staleDataTime}
    />
  );
}

function DailyLossAlert({ level, usedPercent, remainingAmount }: DailyLoss): ReactElement {
  const { formatAmount } = useAmountFormat();
  const { staleDataTime } = useSecondaryRisk();
  const isReached = level === 'reached';
  return (
    <AlertLink
      tone={isReached ? 'negative' : 'warning'}
      title={isReached ? 'Daily loss limit reached' : `Daily loss at ${usedPercent}% of limit`}
      detail={`${formatAmount(remainingAmount)} left`}
      href="/risk"
      staleDataTime={staleDataTime}
    />
  );
}

function describeOverdueScan({ lastScanAt }: EngineStatus, serverTime: number): string | null {
  return lastScanAt === null ? null : `No scan for ${formatDuration(serverTime - lastScanAt)}`;
}

function ScanOverdueAlert(): ReactElement {
  const { staleDataTime } = useStatus();
  const title = useServerClockValue(describeOverdueScan) ?? 'The first scan is overdue';
  return (
    <AlertLink
      tone="warning"
      title={title}
      detail="The engine may be stuck."
      href="/log"
      staleDataTime={staleDataTime}
    />
  );
}

export function AlertRow({ alert }: { alert: Alert }): ReactElement {
  switch (alert.kind) {
    case 'engineError':
      return <EngineErrorAlert />;
    case 'dailyLoss':
      return <DailyLossAlert {...alert.dailyLoss} />;
    case 'scanOverdue':
      return <ScanOverdueAlert />;
    case 'dailyLossUnknown':
      return <AlertLink tone="warning" title="Daily loss unknown" href="/risk" />;
  }
}
