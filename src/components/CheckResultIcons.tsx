import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { getChecklist } from '@/model/history/checklist';
import { CHECK_KEYS, type Check } from '@/model/api/signal';
import { useToneColor } from '@/ui/theme';

const ICON_SIZE = 15;

/** Path commands, relative to the top left corner of an icon. */
const SHAPES: Record<Check['result'], string> = {
  pass: 'm3.5 8 2.6 2.6 5.4-5.8',
  fail: 'm4.5 4.5 6 6m0-6-6 6',
  na: 'm4.5 7.5h6',
};

/**
 * The results of a signal's six criteria, as one SVG so that a list row is cheap to mount. It is
 * decorative: its parent's label gives the counts.
 */
export function CheckResultIcons({ checks }: { checks: readonly Check[] }): ReactElement {
  const passColor = useToneColor('positive');
  const failColor = useToneColor('negative');
  const naColor = useToneColor('secondary');
  const criteria = getChecklist(checks).slice(0, CHECK_KEYS.length);
  const getPath = (result: Check['result']): string =>
    criteria
      .map((check, index) =>
        check.result === result ? `M${index * ICON_SIZE} 0${SHAPES[result]}` : '',
      )
      .join('');

  return (
    <Svg
      aria-hidden
      width={criteria.length * ICON_SIZE}
      height={ICON_SIZE}
      fill="none"
      strokeWidth={1.7}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={getPath('pass')} stroke={passColor} />
      <Path d={getPath('fail')} stroke={failColor} />
      <Path d={getPath('na')} stroke={naColor} />
    </Svg>
  );
}
