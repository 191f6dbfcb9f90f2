import { Portal } from '@gorhom/portal';
import {
  use,
  useDeferredValue,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { layoutStyles } from '../layoutStyles';
import { SetOpenSheetCountContext } from './SheetHost';
import { SheetPanel } from './SheetPanel';
import { Text } from '../Text';
import { DURATION_MS } from '../tokens';

const BACKDROP_OPACITY = { initial: 0.15, open: 0.6 };

interface SheetProps {
  isOpen: boolean;
  /** Called on a swipe down, a tap on the backdrop and Android's Back. It must clear `isOpen`. */
  onClose: () => void;
  /** Names the sheet for screen readers. */
  label: string;
  children: ReactNode;
}

function Backdrop({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const opacity = useSharedValue(BACKDROP_OPACITY.initial);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withTiming(isOpen ? BACKDROP_OPACITY.open : 0, { duration: DURATION_MS.sheet }));
  }, [isOpen, opacity]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, animatedStyle]}>
      <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={layoutStyles.fill} />
    </Animated.View>
  );
}

function MountedSheet({ isOpen, onClose, label, children }: SheetProps): ReactElement {
  const setOpenSheetCount = use(SetOpenSheetCountContext);
  // The panel is slow to mount, so the backdrop responds to the tap first.
  const isPanelMounted = useDeferredValue(true, false);

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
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
      <Backdrop isOpen={isOpen} onClose={onClose} />
      {isPanelMounted && (
        <SheetPanel isOpen={isOpen} onClose={onClose}>
          {children}
        </SheetPanel>
      )}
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
    const timer = setTimeout(unmountSheet, DURATION_MS.sheet);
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
  backdrop: { backgroundColor: 'black' },
  header: { gap: 8 },
});
