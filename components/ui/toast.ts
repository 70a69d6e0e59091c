import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const TOAST_OPTIONS = {
  success: { feedback: NotificationFeedbackType.Success, durationMs: 2500 },
  error: { feedback: NotificationFeedbackType.Error, durationMs: 5000 },
};

function showToast(type: keyof typeof TOAST_OPTIONS, title: string, message?: string): void {
  const { feedback, durationMs } = TOAST_OPTIONS[type];
  Toast.show({ type, text1: title, text2: message, visibilityTime: durationMs });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
  // A device without a vibration motor rejects; the toast is still shown.
  notificationAsync(feedback).catch(() => undefined);
}

export function showSuccessToast(title: string, message?: string): void {
  showToast('success', title, message);
}

export function showErrorToast(title: string, message?: string): void {
  showToast('error', title, message);
}
