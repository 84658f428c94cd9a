import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadFailure } from '../../components/feedback/LoadFailure';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useGetBusinessQuery } from '../../redux/api/business-api';

export function BusinessLoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetBusinessQuery();

  return (
    <Screen>
      <ScrollContent>
        {query.error ? (
          <LoadFailure title={t('register.loadFailed')} query={query} />
        ) : (
          <Skeleton rowCount={7} hasAvatars />
        )}
      </ScrollContent>
    </Screen>
  );
}
