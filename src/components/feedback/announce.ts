import { AccessibilityInfo } from 'react-native';

/** Queues `message`, so that it does not cut off what the screen reader is saying. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
