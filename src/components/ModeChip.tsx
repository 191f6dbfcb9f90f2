import type { ReactElement } from 'react';
import { useStatus } from '@/queries/engineQueries';
import { useIsEngineOffline } from '@/queries/useEngineQuery';
import { Chip } from '@/ui/Chip';
import { Skeleton } from '@/ui/feedback/Skeleton';
import { RADIUS } from '@/ui/tokens';

export function ModeChip(): ReactElement {
  const { data: status, error, isFresh } = useStatus();
  const isOffline = useIsEngineOffline();
  if (!status) {
    return error || isOffline ? (
      <Chip label="MODE ?" tone="secondary" accessibilityLabel="Mode unknown" />
    ) : (
      <Skeleton width={56} height={24} radius={RADIUS.pill} />
    );
  }

  // A stale PAPER loses its reassuring color. LIVE is a warning, and keeps its own.
  const paperTone = isFresh ? 'positive' : 'secondary';
  return (
    <Chip
      label={status.mode.toUpperCase()}
      tone={status.mode === 'live' ? 'negative' : paperTone}
      accessibilityLabel={`${isFresh ? 'Mode' : 'Last known mode'}: ${status.mode}`}
    />
  );
}
