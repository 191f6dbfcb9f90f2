import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticEffect, Services } from '../Services';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  confirm: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

const ANDROID_EFFECTS: Record<HapticEffect, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  press: AndroidHaptics.Virtual_Key,
  confirm: AndroidHaptics.Long_Press,
  success: AndroidHaptics.Confirm,
  warning: AndroidHaptics.Reject,
  error: AndroidHaptics.Reject,
};

function playEffect(effect: HapticEffect): Promise<void> {
  if (Platform.OS !== 'android') return EFFECTS[effect]();
  // On Android, `EFFECTS` are plain vibrations. They replace Confirm and Reject before Android 11.
  return performAndroidHapticsAsync(ANDROID_EFFECTS[effect]).catch(EFFECTS[effect]);
}

export const haptics: Services['haptics'] = {
  play(effect) {
    // A device without a vibrator rejects, and no action depends on the feedback.
    playEffect(effect).catch(() => undefined);
  },
};
