import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_TIMES_MS = { success: 2500, error: 5000 };

function presentToast(type: keyof typeof VISIBILITY_TIMES_MS, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_TIMES_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string): void {
  presentToast('success', message);
}

export function showErrorToast(message: string): void {
  presentToast('error', message);
}
