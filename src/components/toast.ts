import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { toApiError } from '../core/http/apiError';

export type ToastTone = 'success' | 'info' | 'danger';

export function showToast(message: string, tone: ToastTone = 'success'): void {
  Toast.show({
    type: tone,
    text1: message,
    visibilityTime: tone === 'danger' ? 6000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(toApiError(error).message, 'danger');
}
