import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface Toast {
  message: string;
  tone: 'success' | 'danger' | 'info';
  shownAtMs: number;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a message for a few seconds, with a haptic and a screen reader announcement. */
export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToast.setState({ toast: { message, tone, shownAtMs: Date.now() } });
  AccessibilityInfo.announceForAccessibility(message);
  // Some phones have no vibrator.
  notificationAsync(tone === 'danger' ? NotificationFeedbackType.Error : NotificationFeedbackType.Success).catch(
    () => {},
  );
}
