import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/use-announcement';
import { describeApiError } from '../../i18n/describe-api-error';
import { PillButton } from '../buttons/PillButton';
import { EmptyState } from './EmptyState';
import { IconDisc } from './IconDisc';

interface LoadFailureProps {
  title: string;
  query: { error?: { code?: string }; isFetching: boolean; refetch(): unknown };
}

export function LoadFailure({ title, query }: LoadFailureProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(title);

  return (
    <EmptyState
      illustration={<IconDisc icon={CloudOff} tone="warning" />}
      title={title}
      message={describeApiError(t, query.error ?? {})}
      action={
        <PillButton
          variant="secondary"
          label={t('common.retry')}
          isBusy={query.isFetching}
          onPress={query.refetch}
        />
      }
    />
  );
}
