import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '@/ui/layoutStyles';
import { SPACING } from '@/ui/tokens';

interface Viewport {
  height: number;
  scrollViewRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  contentRef: RefObject<ComponentRef<typeof View> | null>;
}

const ViewportContext = createContext<Viewport | null>(null);

/**
 * A view that scrolls to the middle of its `FormLayout` when `isActive` becomes true, and again
 * when the keyboard resizes the viewport.
 */
export function ScrollTarget({
  isActive,
  ...props
}: ViewProps & { isActive: boolean }): ReactElement {
  const viewport = use(ViewportContext);
  const viewRef = useRef<ComponentRef<typeof View>>(null);

  useEffect(() => {
    if (!isActive || !viewport?.contentRef.current) return;
    viewRef.current?.measureLayout(viewport.contentRef.current, (_left, top, _width, height) => {
      const topMargin = Math.max(0, (viewport.height - height) / 2);
      viewport.scrollViewRef.current?.scrollTo({ y: Math.max(0, top - topMargin) });
    });
  }, [isActive, viewport]);

  return <View {...props} ref={viewRef} collapsable={false} />;
}

interface FormLayoutProps {
  /** Stays visible above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

/** Its parent must start at the top of the window, which is the origin of the keyboard's frame. */
export function FormLayout({ footer, children }: FormLayoutProps): ReactElement {
  const bottomInset = useSafeAreaInsets().bottom;
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const [height, setHeight] = useState(0);

  return (
    <KeyboardAvoidingView
      // Android needs the padding too: it does not resize an edge-to-edge window.
      behavior="padding"
      // The keyboard covers the bottom inset, which the footer already includes.
      keyboardVerticalOffset={-bottomInset}
      style={layoutStyles.fill}
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ViewportContext value={{ height, scrollViewRef, contentRef }}>
            {children}
          </ViewportContext>
        </View>
      </ScrollView>
      <View style={[styles.footer, { marginBottom: bottomInset }]}>{footer}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screenMargin, paddingBottom: 8, gap: 18 },
  footer: { paddingHorizontal: SPACING.screenMargin, paddingVertical: 12, gap: 8 },
});
