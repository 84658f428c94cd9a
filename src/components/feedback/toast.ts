import Toast from 'react-native-toast-message';
import type { Tone } from '../../themes/colors';
import { announceMessage } from './announce';

const VISIBILITY_MS: Record<Tone, number> = { success: 3000, warning: 5000, error: 5000 };

export function showToast(tone: Tone, message: string): void {
  Toast.show({ type: tone, text1: message, visibilityTime: VISIBILITY_MS[tone] });
  announceMessage(message);
}
