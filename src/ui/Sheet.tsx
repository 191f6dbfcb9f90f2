import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { use, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from './layoutStyles';
import { SetOpenSheetCountContext } from './SheetHost';
import { Text } from './Text';
import { useColors } from './theme';
import { RADIUS } from './tokens';

const ANIMATION_CONFIG = { duration: 280 };
const OPEN_RETRY_INTERVAL_MS = 600;

interface SheetProps {
  isOpen: boolean;
  /** Called on a swipe down, a tap on the backdrop and Android's Back. It must clear `isOpen`. */
  onClose: () => void;
  /** Names the sheet for screen readers. */
  label: string;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Dismiss"
    />
  );
}

function Handle(): ReactElement {
  const colors = useColors();
  return (
    <View testID="sheet-handle" style={[styles.handle, { backgroundColor: colors.surface }]}>
      <View style={[styles.handleIndicator, { backgroundColor: colors.border }]} />
    </View>
  );
}

function MountedSheet({ isOpen, onClose, label, children }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const setOpenSheetCount = use(SetOpenSheetCountContext);
  const sheetRef = useRef<BottomSheet>(null);
  const hasOpenedRef = useRef(false);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.close();
      return;
    }
    Keyboard.dismiss();
    setOpenSheetCount?.((count) => count + 1);
    // On Android, a sheet that mounts while JavaScript is busy can stay off screen:
    // https://github.com/gorhom/react-native-bottom-sheet/issues/2721
    const timer = setInterval(() => {
      if (!hasOpenedRef.current) sheetRef.current?.snapToIndex(0);
    }, OPEN_RETRY_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      setOpenSheetCount?.((count) => count - 1);
    };
  }, [isOpen, setOpenSheetCount]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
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
        backdropComponent={Backdrop}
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
    </View>
  );
}

/** A bottom sheet. Its content mounts again each time that it opens. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen } = props;
  const [state, setState] = useState({ isOpen: false, isMounted: false, openCount: 0 });
  if (isOpen !== state.isOpen) {
    setState({ isOpen, isMounted: true, openCount: state.openCount + (isOpen ? 1 : 0) });
  }

  const isClosing = state.isMounted && !isOpen;
  useEffect(() => {
    if (!isClosing) return;
    const unmountSheet = (): void => setState((previous) => ({ ...previous, isMounted: false }));
    const timer = setTimeout(unmountSheet, ANIMATION_CONFIG.duration);
    return () => clearTimeout(timer);
  }, [isClosing]);

  if (!state.isMounted) return null;
  return (
    <Portal>
      <MountedSheet key={state.openCount} {...props} />
    </Portal>
  );
}

interface SheetHeaderProps {
  title: string;
  description?: string;
  /** Drawn after the title. */
  children?: ReactNode;
}

export function SheetHeader({ title, description, children }: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={layoutStyles.row}>
        <Text role="heading" variant="title" style={layoutStyles.fill}>
          {title}
        </Text>
        {children}
      </View>
      {description !== undefined && <Text tone="secondary">{description}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  handle: {
    height: 32,
    paddingTop: 10,
    alignItems: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handleIndicator: { width: 36, height: 5, borderRadius: RADIUS.pill },
  content: { paddingHorizontal: 20, gap: 16 },
  header: { gap: 8 },
});
