import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../theme';
import { DURATION_MS, RADIUS } from '../tokens';

const ANIMATION_CONFIG = { duration: DURATION_MS.sheet, easing: Easing.out(Easing.cubic) };
const OPEN_RETRY_INTERVAL_MS = 600;

interface SheetPanelProps {
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

function Handle(): ReactElement {
  const colors = useColors();
  return (
    <View testID="sheet-handle" style={[styles.handle, { backgroundColor: colors.surface }]}>
      <View style={[styles.handleIndicator, { backgroundColor: colors.border }]} />
    </View>
  );
}

/** The sliding part of a `Sheet`. It is as high as its content, which scrolls if it does not fit. */
export function SheetPanel({ isOpen, onClose, children }: SheetPanelProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const hasOpenedRef = useRef(false);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.close();
      return;
    }
    // On Android, a sheet that mounts while JavaScript is busy can stay off screen:
    // https://github.com/gorhom/react-native-bottom-sheet/issues/2721
    const timer = setInterval(() => {
      if (!hasOpenedRef.current) sheetRef.current?.snapToIndex(0);
    }, OPEN_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOpen]);

  return (
    <BottomSheet
      ref={sheetRef}
      // The default hides the content from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      // A pan on the content would cancel a hold.
      enableContentPanningGesture={false}
      enableOverDrag={false}
      enablePanDownToClose
      animationConfigs={ANIMATION_CONFIG}
      topInset={insets.top}
      backgroundComponent={null}
      handleComponent={Handle}
      onChange={(index) => {
        if (index === 0) hasOpenedRef.current = true;
      }}
      onClose={isOpen ? onClose : undefined}
    >
      <BottomSheetScrollView
        bounces={false}
        style={{ backgroundColor: colors.surface }}
        contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, 16) }]}
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  handle: {
    height: 32,
    paddingTop: 10,
    alignItems: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handleIndicator: { width: 36, height: 5, borderRadius: RADIUS.pill },
  content: { paddingHorizontal: 20, gap: 16 },
});
