import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticEffect, Services } from '../Services';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  confirm: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Services['haptics'] = {
  play(effect) {
    // A device without a vibrator rejects, and no action depends on the feedback.
    EFFECTS[effect]().catch(() => undefined);
  },
};
