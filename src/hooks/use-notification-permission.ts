import { useEffect } from 'react';
import { useGetNotificationPermissionQuery } from '../redux/api/notification-permission-api';
import { useIsForeground } from './use-is-foreground';
import { useServices } from './use-services';

interface NotificationPermission {
  /** Undefined until the system has answered. */
  isGranted: boolean | undefined;
  requestPermission(): Promise<boolean>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useServices();
  const { data: isGranted, refetch } = useGetNotificationPermissionQuery();
  const isForeground = useIsForeground();

  // The permission may have changed in the system settings.
  useEffect(() => {
    if (isForeground) {
      refetch();
    }
  }, [isForeground, refetch]);

  return { isGranted, requestPermission: () => notifications.requestPermission().finally(refetch) };
}
