import Layers from 'lucide-react-native/icons/layers';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { formatCount } from '@/format/numbers';
import { countRows } from '@/model/parsing/list';
import { Notice } from '@/ui/feedback/Notice';
import { formatSymbolList } from '../controlMessages';
import { useCurrentPositions } from './useCurrentPositions';

/** Names the positions that remain open at the broker after the engine stops managing them. */
export function UnmanagedPositionsNotice(): ReactElement {
  const { data: positions, error, isFresh } = useCurrentPositions();
  const positionCount = positions ? countRows(positions) : 0;

  if (isFresh && positionCount === 0) {
    return (
      <Notice
        icon={Layers}
        tone="primary"
        title="No open positions"
        detail="Nothing will be left unmanaged."
      />
    );
  }
  if (!positions || positionCount === 0) {
    const detail = error ? 'The engine’s positions could not be read.' : 'Checking which are open…';
    return (
      <Notice
        icon={TriangleAlert}
        tone="warning"
        title="Positions may be left unmanaged"
        detail={detail}
      />
    );
  }

  const unreadable = positions.invalidCount > 0 ? `${positions.invalidCount} unreadable` : '';
  const symbols = [formatSymbolList(positions.items), unreadable].filter(Boolean).join(' · ');
  return (
    <Notice
      icon={TriangleAlert}
      tone="warning"
      title={`${formatCount(positionCount, 'position')} may be left unmanaged`}
      detail={isFresh ? symbols : `Last known: ${symbols}`}
    />
  );
}
