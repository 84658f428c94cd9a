import { existsSync } from 'node:fs';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { createNativeNotifications } from '../../src/services/notifications/native-notifications';

jest.mock('@notifee/react-native', () => ({
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
  EventType: { PRESS: 1, DELIVERED: 3 },
  TriggerType: { TIMESTAMP: 0 },
  cancelAllNotifications: jest.fn(),
  cancelTriggerNotifications: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
  getTriggerNotificationIds: jest.fn(async () => []),
  isChannelBlocked: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
}));

const NOTIFICATION = {
  id: '2099-03-01',
  timestamp: Date.parse('2099-03-01T09:00:00+01:00'),
  title: 'Documents to renew',
  body: '2 documents expire soon.',
};
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: NOTIFICATION } };

function emitEvent(registerObserver, event) {
  const [observer] = registerObserver.mock.lastCall;
  return observer(event);
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.isChannelBlocked.mockResolvedValue(false);
});

describe('permission', () => {
  it.each([
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
    ['NOT_DETERMINED', false],
    ['DENIED', false],
  ])('maps the status %s to %s', async (statusName, expected) => {
    const authorizationStatus = AuthorizationStatus[statusName];
    notifee.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus });

    expect(await createNativeNotifications().hasPermission()).toBe(expected);
  });

  it('is denied when the Android channel is blocked', async () => {
    notifee.isChannelBlocked.mockResolvedValue(true);

    expect(await createNativeNotifications().hasPermission()).toBe(false);
  });

  it('is requested from the system', async () => {
    await createNativeNotifications().requestPermission();

    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('replaceSchedule', () => {
  const replaceSchedule = notifications =>
    createNativeNotifications().replaceSchedule(notifications, 'Scadenze');

  it('sets an inexact alarm that fires while the device is idle', async () => {
    await replaceSchedule([NOTIFICATION]);

    const { timestamp, ...content } = NOTIFICATION;
    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining(content),
      {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  });

  it('posts to a channel named channelName', async () => {
    await replaceSchedule([NOTIFICATION]);

    const [{ android }] = notifee.createTriggerNotification.mock.lastCall;
    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: android.channelId, name: 'Scadenze' }),
    );
  });

  it('names a small icon that the Android project has', async () => {
    await replaceSchedule([NOTIFICATION]);

    const [{ android }] = notifee.createTriggerNotification.mock.lastCall;
    expect(existsSync(`android/app/src/main/res/drawable/${android.smallIcon}.xml`)).toBe(true);
  });

  it('cancels only the triggers that left the schedule', async () => {
    notifee.getTriggerNotificationIds.mockResolvedValueOnce([NOTIFICATION.id, '2099-04-01']);

    await replaceSchedule([NOTIFICATION]);

    expect(notifee.cancelTriggerNotifications.mock.calls).toEqual([[['2099-04-01']]]);
  });

  it('skips a timestamp in the past', async () => {
    await replaceSchedule([{ ...NOTIFICATION, timestamp: Date.now() - 1 }]);

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  it('finishes before a later cancelAll starts', async () => {
    const notifications = createNativeNotifications();

    await Promise.all([
      notifications.replaceSchedule([NOTIFICATION], 'Scadenze'),
      notifications.cancelAll(),
    ]);

    const [creationOrder] = notifee.createTriggerNotification.mock.invocationCallOrder;
    const [cancellationOrder] = notifee.cancelAllNotifications.mock.invocationCallOrder;
    expect(creationOrder).toBeLessThan(cancellationOrder);
  });

  it('does not block later operations when it fails', async () => {
    const notifications = createNativeNotifications();
    notifee.createChannel.mockRejectedValueOnce(new Error('createChannel failed.'));
    await expect(notifications.replaceSchedule([], 'Scadenze')).rejects.toThrow();

    await notifications.cancelAll();

    expect(notifee.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });
});

describe('subscribeToPress', () => {
  const listener = jest.fn();

  it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async name => {
    createNativeNotifications().subscribeToPress(listener);

    await emitEvent(notifee[name], PRESS_EVENT);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores a delivery', async () => {
    createNativeNotifications().subscribeToPress(listener);

    await emitEvent(notifee.onBackgroundEvent, { ...PRESS_EVENT, type: EventType.DELIVERED });

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the notification that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);

    createNativeNotifications().subscribeToPress(listener);
    await new Promise(setImmediate);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports once a launch that also arrives as an event', async () => {
    notifee.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);
    createNativeNotifications().subscribeToPress(listener);
    await new Promise(setImmediate);

    await emitEvent(notifee.onBackgroundEvent, PRESS_EVENT);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports an earlier press to the first subscription only', async () => {
    const notifications = createNativeNotifications();
    await emitEvent(notifee.onBackgroundEvent, PRESS_EVENT);

    const unsubscribe = notifications.subscribeToPress(listener);
    unsubscribe();
    notifications.subscribeToPress(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports nothing after unsubscribing', async () => {
    const unsubscribe = createNativeNotifications().subscribeToPress(listener);
    unsubscribe();

    await emitEvent(notifee.onForegroundEvent, PRESS_EVENT);

    expect(listener).not.toHaveBeenCalled();
  });
});
