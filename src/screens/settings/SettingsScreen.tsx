import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { MenuRow } from '../../components/layout/MenuRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { Typography } from '../../components/text/Typography';
import { useBusiness } from '../../hooks/use-business';
import { useServices } from '../../hooks/use-services';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreSelector } from '../../redux/hooks';
import { selectAccess } from '../../redux/selectors';
import { AccountSection } from './AccountSection';
import { ExportRow } from './ExportRow';
import { PreferencesSection } from './PreferencesSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const business = useBusiness();
  const planState = useStoreSelector(selectAccess)?.planState;

  return (
    <Screen>
      <StackHeader title={t('settings.header')} />
      <ScrollContent>
        <Section title={t('settings.business')}>
          <Card>
            <MenuRow
              icon={Store}
              label={business.name}
              onPress={() => navigation.navigate('BusinessDetails')}
            />
            <MenuRow
              icon={ShieldCheck}
              label={t('notice.label')}
              value={t('notice.version', { version: business.privacyNoticeVersion })}
              onPress={() => navigation.navigate('NoticeEditor')}
            />
            <MenuRow
              icon={BadgeCheck}
              label={t('plan.header')}
              value={planState && t(`plan.states.${planState}`)}
              onPress={() => navigation.navigate('Plan')}
            />
            <ExportRow />
          </Card>
        </Section>
        <PreferencesSection />
        <AccountSection />
        <Typography variant="caption" color="textSecondary" isCentered>
          {t('settings.version', { version: device.appVersion })}
        </Typography>
      </ScrollContent>
    </Screen>
  );
}
