import { yupResolver } from '@hookform/resolvers/yup';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { noticeFormSchema } from '../../components/business/notice-form-schema';
import { NoticeField } from '../../components/business/NoticeField';
import { Card } from '../../components/layout/Card';
import { Typography } from '../../components/text/Typography';
import { useBusiness } from '../../hooks/use-business';
import type { ScreenProps } from '../../navigation/routes';
import { BusinessEditor } from './BusinessEditor';
import { PickerRow } from './PickerRow';

const resolver = yupResolver(noticeFormSchema);

export function NoticeEditorScreen({ navigation }: ScreenProps<'NoticeEditor'>): ReactElement {
  const { t } = useTranslation();
  const { name, privacyNoticeText, privacyNoticeVersion: currentVersion } = useBusiness();
  const form = useForm({ defaultValues: { privacyNoticeText }, resolver });
  const earlierVersions = Array.from(
    { length: currentVersion - 1 },
    (_, index) => index + 1,
  ).reverse();

  return (
    <BusinessEditor title={t('notice.label')} form={form}>
      <Typography color="textSecondary">
        {t('notice.versionHint', { version: currentVersion, nextVersion: currentVersion + 1 })}
      </Typography>
      <NoticeField businessName={name} />
      {earlierVersions.length > 0 && (
        <Card>
          <PickerRow
            icon={Clock}
            label={t('notice.earlierVersions')}
            values={earlierVersions}
            getLabel={version => t('notice.version', { version })}
            onSelect={version => navigation.navigate('Notice', { version })}
          />
        </Card>
      )}
    </BusinessEditor>
  );
}
