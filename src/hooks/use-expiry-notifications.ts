import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { type ExpiryWarning, planExpiryWarnings } from '../domain/expiry-warnings';
import { useStoreSelector } from '../redux/hooks';
import {
  selectExpiryDates,
  selectHasLoadedMembers,
  selectToday,
  selectWarnDays,
} from '../redux/selectors';
import type { ScheduledNotification } from '../services/notifications/notifications';
import { useNotificationPermission } from './use-notification-permission';
import { useServices } from './use-services';

function buildNotification(
  t: TFunction,
  warning: ExpiryWarning,
  warnDays: number,
): ScheduledNotification {
  const { date, timestamp, expiredCount, expiringCount } = warning;
  const sentences = [
    expiredCount > 0 && t('notifications.expired', { count: expiredCount }),
    expiringCount > 0 && t('notifications.expiring', { count: expiringCount, warnDays }),
  ];
  const body = sentences.filter(Boolean).join(' ');
  return { id: `expiry-${date}`, timestamp, title: t('notifications.title'), body };
}

/** Schedules the warnings in advance, so that they fire while the app is closed. */
export function useExpiryNotifications(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifications } = useServices();
  const { isGranted } = useNotificationPermission();
  const hasLoadedMembers = useStoreSelector(selectHasLoadedMembers);
  const expiryDates = useStoreSelector(selectExpiryDates, shallowEqual);
  const today = useStoreSelector(selectToday);
  const warnDays = useStoreSelector(selectWarnDays);

  useEffect(() => {
    if (isGranted && hasLoadedMembers) {
      const warnings = planExpiryWarnings(expiryDates, warnDays, today);
      const schedule = warnings.map(warning => buildNotification(t, warning, warnDays));
      notifications.replaceSchedule(schedule, t('notifications.channel'));
    }
  }, [expiryDates, hasLoadedMembers, isGranted, notifications, t, today, warnDays]);

  useEffect(
    () => notifications.subscribeToPress(() => navigation.navigate('Expiry')),
    [navigation, notifications],
  );
}
