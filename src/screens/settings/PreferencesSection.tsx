import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { MenuRow } from '../../components/layout/MenuRow';
import { Section } from '../../components/layout/Section';
import { LANGUAGES } from '../../domain/languages';
import { useNotificationPermission } from '../../hooks/use-notification-permission';
import { useServices } from '../../hooks/use-services';
import { useSheet } from '../../hooks/use-sheet';
import { useStoreDispatch, useStoreSelector } from '../../redux/hooks';
import { selectWarnDays } from '../../redux/selectors';
import { preferencesChanged } from '../../redux/slices/preferences-slice';
import { PickerRow } from './PickerRow';
import { WarnDaysSheet } from './WarnDaysSheet';

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const showSheet = useSheet();
  const { device } = useServices();
  const { isGranted, requestPermission } = useNotificationPermission();
  const preferences = useStoreSelector(state => state.preferences);
  const warnDays = useStoreSelector(selectWarnDays);

  function editWarnDays(): Promise<void> {
    return showSheet(close => <WarnDaysSheet onSaved={close} />);
  }

  // After a refusal the system no longer prompts, and only its settings can grant the permission.
  async function enableNotifications(): Promise<void> {
    if (!(await requestPermission())) {
      await device.openSystemSettings();
    }
  }

  return (
    <Section title={t('settings.preferences')}>
      {isGranted === false && (
        <Banner
          tone="warning"
          icon={BellOff}
          title={t('notifications.deniedTitle')}
          message={t('notifications.deniedMessage')}
          onPress={enableNotifications}
        />
      )}
      <Card>
        <MenuRow
          icon={Bell}
          label={t('settings.warnDays')}
          value={t('common.days', { count: warnDays })}
          onPress={editWarnDays}
        />
        <PickerRow
          icon={Languages}
          label={t('settings.language')}
          values={[...LANGUAGES, 'system']}
          selectedValue={preferences.language}
          getLabel={language => t(`settings.languages.${language}`)}
          onSelect={language => dispatch(preferencesChanged({ language }))}
        />
        <PickerRow
          icon={Moon}
          label={t('settings.appearance')}
          values={['dark', 'light', 'system']}
          selectedValue={preferences.appearance}
          getLabel={appearance => t(`settings.appearances.${appearance}`)}
          onSelect={appearance => dispatch(preferencesChanged({ appearance }))}
        />
      </Card>
    </Section>
  );
}
