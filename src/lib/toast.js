import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = { success: 3000, info: 4000, error: 6000 };

/**
 * Shows a transient message at the top of the screen and announces it to screen readers.
 * @param {{ type?: 'success'|'error'|'info', title: string, message?: string }} toast
 */
export function showToast({ type = 'success', title, message }) {
  Toast.show({ type, text1: title, text2: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
}
