import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatTime } from '../../domain/date-text';
import { getLocalDate } from '../../domain/dates';
import { useStoreSelector } from '../../redux/hooks';
import { selectIsOffline, selectToday } from '../../redux/selectors';
import { Banner } from './Banner';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useStoreSelector(selectIsOffline);
  const syncedAt = useStoreSelector(state => state.members.syncedAt);
  const today = useStoreSelector(selectToday);
  if (!isOffline || syncedAt === null) {
    return null;
  }

  const syncDate = getLocalDate(syncedAt);
  const message = t(syncDate === today ? 'offline.syncedToday' : 'offline.syncedOn', {
    date: formatDate(syncDate),
    time: formatTime(syncedAt),
  });
  return <Banner tone="warning" icon={WifiOff} title={t('offline.title')} message={message} />;
}
