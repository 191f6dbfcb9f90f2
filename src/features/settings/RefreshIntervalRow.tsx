import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUpdateSettings } from '@/components/useUpdateSettings';
import { MAX_REFRESH_SEC, MIN_REFRESH_SEC } from '@/model/settings';
import { useSetting } from '@/session/SessionContext';
import { ListRow } from '@/ui/rows/ListRow';
import { ScalePressable } from '@/ui/buttons/ScalePressable';
import { Sheet, SheetHeader } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { useSelectionHandler } from '@/ui/inputs/useSelectionHandler';

const LABEL = 'Refresh interval';
const INTERVALS_SEC = [MIN_REFRESH_SEC, 10, 15, 20, 30, MAX_REFRESH_SEC];

interface IntervalOptionProps {
  intervalSec: number;
  isSelected: boolean;
  onSelect: (intervalSec: number) => void;
}

function IntervalOption({ intervalSec, isSelected, onSelect }: IntervalOptionProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isSelected ? colors.textPrimary : colors.surfaceRaised;
  const color = isSelected ? colors.background : colors.textPrimary;
  return (
    <ScalePressable
      role="radio"
      aria-label={`${intervalSec} seconds`}
      aria-checked={isSelected}
      onPress={() => onSelect(intervalSec)}
      style={[styles.option, { backgroundColor }]}
    >
      <Text variant="heading" style={{ color }}>
        {intervalSec} s
      </Text>
    </ScalePressable>
  );
}

export function RefreshIntervalRow(): ReactElement {
  const refreshSec = useSetting('refreshSec');
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectInterval = useSelectionHandler((intervalSec: number) => {
    updateSettings({ refreshSec: intervalSec });
    setIsSheetOpen(false);
  });

  return (
    <>
      <ListRow
        icon={RefreshCw}
        label={LABEL}
        value={`${refreshSec} s`}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} label={LABEL}>
        <SheetHeader
          title={LABEL}
          description="How often the app reads from your engine while it’s open. A shorter interval can use more of your broker’s API quota."
        />
        <View role="radiogroup" aria-label={LABEL} style={styles.options}>
          {INTERVALS_SEC.map((intervalSec) => (
            <IntervalOption
              key={intervalSec}
              intervalSec={intervalSec}
              isSelected={intervalSec === refreshSec}
              onSelect={selectInterval}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingVertical: 18,
    alignItems: 'center',
    borderRadius: RADIUS.button,
  },
});
