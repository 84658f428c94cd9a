import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../hooks/use-confirmation';
import { useNotificationPermission } from '../../hooks/use-notification-permission';
import { useStoreDispatch, useStoreSelector } from '../../redux/hooks';
import { preferencesChanged } from '../../redux/slices/preferences-slice';

/** Explains the warnings once, after the first enrolment, before the system's own dialog. */
export function useNotificationOffer(): void {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const askConfirmation = useConfirmation();
  const isFocused = useIsFocused();
  const { isGranted, requestPermission } = useNotificationPermission();
  const isDue = useStoreSelector(state => state.preferences.notificationOffer === 'due');

  const offerNotifications = useEffectEvent(async () => {
    dispatch(preferencesChanged({ notificationOffer: 'shown' }));
    if (isGranted) {
      return;
    }
    const isAccepted = await askConfirmation({
      title: t('notifications.offerTitle'),
      message: t('notifications.offerMessage'),
      confirmLabel: t('notifications.allow'),
      cancelLabel: t('common.notNow'),
    });
    if (isAccepted) {
      await requestPermission();
    }
  });

  useEffect(() => {
    if (isDue && isFocused && isGranted !== undefined) {
      offerNotifications();
    }
  }, [isDue, isFocused, isGranted]);
}
