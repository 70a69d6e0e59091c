import { setStringAsync } from 'expo-clipboard';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';

import type { Clipboard, HapticKind, Haptics, SystemApps } from '../system';

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
};

export const nativeHaptics: Haptics = {
  // Feedback is optional: a device without a vibrator must not fail the action.
  play: (kind) => void HAPTIC_EFFECTS[kind]().catch(() => undefined),
};

export const nativeClipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};

export const nativeSystemApps: SystemApps = {
  openSettings: () => openSettings(),
  async callPhone(phoneNumber) {
    await openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
  },
};
