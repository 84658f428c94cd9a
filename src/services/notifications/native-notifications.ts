import notifee, { AlarmType, AuthorizationStatus, TriggerType } from '@notifee/react-native';
import { DARK_COLORS } from '../../themes/colors';
import { createSerialQueue } from '../serial-queue';
import { observeNotificationPresses } from './native-notification-presses';
import type { Notifications, ScheduledNotification } from './notifications';

const CHANNEL_ID = 'document-expiry';
/** A drawable in android/app/src/main/res. */
const SMALL_ICON_NAME = 'ic_notification';

async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED && !isChannelBlocked;
}

async function requestPermission(): Promise<boolean> {
  await notifee.requestPermission();
  return hasPermission();
}

/** Replaces the pending notification that has the same `id`. */
async function createTrigger({ id, timestamp, title, body }: ScheduledNotification): Promise<void> {
  // notifee throws on a timestamp that has passed since the schedule was computed.
  if (timestamp <= Date.now()) {
    return;
  }
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: SMALL_ICON_NAME,
        color: DARK_COLORS.primary,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Fires in Doze mode and needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function replaceSchedule(
  notifications: ScheduledNotification[],
  channelName: string,
): Promise<void> {
  await notifee.createChannel({ id: CHANNEL_ID, name: channelName, sound: 'default' });

  // Android resolves a cancellation before it deletes the rows, so cancelling every trigger could
  // also delete those created below.
  const scheduledIds = new Set(notifications.map(({ id }) => id));
  const pendingIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(pendingIds.filter(id => !scheduledIds.has(id)));

  for (const notification of notifications) {
    await createTrigger(notification);
  }
}

export function createNativeNotifications(): Notifications {
  // A schedule in progress must not outlive a later `cancelAll`.
  const enqueueOperation = createSerialQueue();

  return {
    hasPermission,
    requestPermission,
    replaceSchedule: (notifications, channelName) =>
      enqueueOperation(() => replaceSchedule(notifications, channelName)),
    cancelAll: () => enqueueOperation(() => notifee.cancelAllNotifications()),
    subscribeToPress: observeNotificationPresses(),
  };
}
