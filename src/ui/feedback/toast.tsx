import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from '../Icon';
import { layoutStyles } from '../layoutStyles';
import { Text } from '../Text';
import { useColors } from '../theme';
import { RADIUS } from '../tokens';

export const MESSAGE_ICONS = {
  positive: CircleCheck,
  accent: Info,
  warning: TriangleAlert,
  negative: CircleAlert,
};

export interface Message {
  tone: keyof typeof MESSAGE_ICONS;
  title: string;
  detail?: string;
}

export function announceMessage({ title, detail }: Message): void {
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
}

/** Shows and announces `message`. Without a `ToastHost`, as while the app is locked, does neither. */
export function showToast(message: Message): void {
  Toast.show({ type: 'message', props: message, onShow: () => announceMessage(message) });
}

function ToastContent({
  message,
  isVisible,
}: {
  message: Message;
  isVisible: boolean;
}): ReactElement {
  const colors = useColors();
  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.toast, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Icon icon={MESSAGE_ICONS[message.tone]} tone={message.tone} />
      <View style={layoutStyles.fill}>
        <Text weight="medium">{message.title}</Text>
        {message.detail !== undefined && (
          <Text variant="caption" tone="secondary" numberOfLines={3}>
            {message.detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG = {
  // The library renders its default type, off screen, until the first toast.
  success: () => null,
  message: ({ props, isVisible }: ToastConfigParams<Message>) => (
    <ToastContent message={props} isVisible={isVisible} />
  ),
};

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    // Larger than a screen's header, so that none of its text shows around the corners.
    marginHorizontal: 8,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.18)',
  },
});
