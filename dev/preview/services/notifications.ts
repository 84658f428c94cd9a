import type { Notifications } from '../../../src/services/notifications/notifications';
import { getPreviewState, subscribeToPreviewState, updatePreviewState } from '../preview-state';
import { hasPermission, requestPermission } from './permissions';

/** Nothing is delivered: the control panel lists the schedule, and a click there is a press. */
export const notifications: Notifications = {
  hasPermission: async () => hasPermission('notificationPermission'),
  requestPermission: async () => requestPermission('notificationPermission'),
  replaceSchedule: async schedule => updatePreviewState({ notifications: schedule }),
  cancelAll: async () => updatePreviewState({ notifications: [] }),
  subscribeToPress(listener) {
    function reportPendingPress(): void {
      if (getPreviewState().hasPendingNotificationPress) {
        updatePreviewState({ hasPendingNotificationPress: false });
        listener();
      }
    }
    reportPendingPress();
    return subscribeToPreviewState(reportPendingPress);
  },
};
