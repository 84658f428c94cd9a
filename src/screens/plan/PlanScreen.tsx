import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadFailure } from '../../components/feedback/LoadFailure';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { useGoBack } from '../../hooks/use-go-back';
import type { ScreenProps } from '../../navigation/routes';
import { useGetEntitlementQuery } from '../../redux/api/entitlement-api';
import { useStoreSelector } from '../../redux/hooks';
import { selectAccess } from '../../redux/selectors';
import { CurrentPlan } from './CurrentPlan';
import { PlanOffer } from './PlanOffer';

export function PlanScreen({ route }: ScreenProps<'Plan'>): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const access = useStoreSelector(selectAccess);
  const query = useGetEntitlementQuery();
  const hasPendingDraft = route.params?.hasPendingDraft ?? false;

  function returnToDraft(): void {
    if (hasPendingDraft) {
      goBack();
    }
  }

  if (!access) {
    return (
      <Screen>
        <StackHeader title={t('plan.header')} />
        <ScrollContent>
          {query.error ? (
            <LoadFailure title={t('plan.loadFailed')} query={query} />
          ) : (
            <Skeleton rowCount={5} />
          )}
        </ScrollContent>
      </Screen>
    );
  }
  if (access.planState === 'none' || access.planState === 'expired') {
    return (
      <PlanOffer access={access} hasPendingDraft={hasPendingDraft} onActivated={returnToDraft} />
    );
  }
  return <CurrentPlan access={access} onClaimed={returnToDraft} />;
}
