import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UsageCard } from '../../components/business/UsageCard';
import { PillButton } from '../../components/buttons/PillButton';
import { Banner } from '../../components/feedback/Banner';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { Typography } from '../../components/text/Typography';
import type { Access } from '../../domain/access';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useIsCompact } from '../../hooks/use-is-compact';
import { describeAccessLimit } from '../../i18n/describe-access';
import { useGetProductsQuery } from '../../redux/api/entitlement-api';
import type { ProductId } from '../../services/billing/billing';
import { PlanFeatures } from './PlanFeatures';
import { ProductOptions } from './ProductOptions';
import { RestoreButton } from './RestoreButton';
import { usePurchase } from './use-purchase';

interface PlanOfferProps {
  access: Access;
  hasPendingDraft: boolean;
  onActivated(): void;
}

export function PlanOffer({ access, hasPendingDraft, onActivated }: PlanOfferProps): ReactElement {
  const { t } = useTranslation();
  const { data: products, error: storeError, isFetching, refetch } = useGetProductsQuery();
  const [productId, setProductId] = useState<ProductId>('starter_yearly');
  const [purchaseProduct, isPurchasing] = usePurchase(onActivated);
  const product = products?.find(({ id }) => id === productId);
  const limitTitle = describeAccessLimit(t, access);
  const limitMessage = hasPendingDraft ? t('plan.draftWaiting') : t('plan.subscribeToContinue');
  useAnnouncement(storeError && t('plan.storeUnreachable'));

  // On a small screen the prices come first, so that they are not hidden below the features.
  const isCompact = useIsCompact();
  const features = <PlanFeatures memberCap={access.entitlement.memberCap} />;

  const footer = (
    <>
      {product && (
        <Typography variant="caption" color="textSecondary" isCentered>
          {t(`plan.renewalTerms.${product.id}`, {
            price: product.price,
            currency: product.currency,
          })}
        </Typography>
      )}
      {storeError ? (
        <PillButton
          variant="secondary"
          label={t('common.retry')}
          isBusy={isFetching}
          onPress={refetch}
        />
      ) : (
        <PillButton
          label={t('plan.subscribe')}
          isBusy={isPurchasing}
          isDisabled={!product}
          onPress={() => purchaseProduct(productId)}
        />
      )}
      <RestoreButton onRestored={onActivated} />
    </>
  );

  return (
    <Screen footer={footer}>
      <StackHeader title={t('plan.header')} />
      <ScrollContent>
        {storeError && (
          <Banner
            tone="error"
            icon={CloudOff}
            title={t('plan.storeUnreachable')}
            message={t('plan.storeUnreachableMessage')}
          />
        )}
        {limitTitle !== null && (
          <Banner
            tone="warning"
            icon={Clock}
            title={limitTitle}
            message={access.canVerify ? undefined : limitMessage}
          />
        )}
        {access.canVerify && <UsageCard access={access} />}
        {!isCompact && features}
        {products && (
          <ProductOptions products={products} selectedId={productId} onSelect={setProductId} />
        )}
        {!products && !storeError && <Skeleton rowCount={2} hasAvatars />}
        {isCompact && features}
      </ScrollContent>
    </Screen>
  );
}
