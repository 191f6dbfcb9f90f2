import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { InvalidRowsNotice } from '@/components/query/EngineErrorViews';
import type { List } from '@/model/parsing/list';
import type { Position } from '@/model/api/position';
import { EmptyState } from '@/ui/feedback/EmptyState';

interface MissingPositionProps {
  /** The response that lacks the position. */
  positions: List<Position>;
  isFresh: boolean;
  /** The engine changed between paper and live while the screen was open. */
  hasModeChanged: boolean;
}

/** Why the response does not prove that the position is closed, or null if it does. */
function describeUncertainty({
  positions,
  isFresh,
  hasModeChanged,
}: MissingPositionProps): string | null {
  if (hasModeChanged) return 'The engine changed mode. It may still be open in the other account.';
  if (positions.invalidCount > 0) return 'It may be in a row that could not be read.';
  return isFresh ? null : 'It is not in the last response, which is out of date.';
}

export function MissingPosition(props: MissingPositionProps): ReactElement {
  const uncertainty = describeUncertainty(props);
  if (uncertainty === null) {
    return (
      <EmptyState
        icon={Archive}
        title="This position is closed"
        help="The engine no longer lists it."
      />
    );
  }
  return (
    <>
      <InvalidRowsNotice list={props.positions} />
      <EmptyState icon={SearchX} title="Position not found" help={uncertainty} />
    </>
  );
}
