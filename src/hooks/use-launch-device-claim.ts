import { useEffect, useEffectEvent } from 'react';
import { useClaimDeviceMutation, useGetEntitlementQuery } from '../redux/api/entitlement-api';
import { useStoreSelector } from '../redux/hooks';
import { selectAccess } from '../redux/selectors';
import { useDeviceClaimPrompt } from './use-device-claim-prompt';

/** Takes a plan that no device holds. Asks, once a launch, for one that another device holds. */
export function useLaunchDeviceClaim(): void {
  const access = useStoreSelector(selectAccess);
  const promptForClaim = useDeviceClaimPrompt();
  const [claimDevice] = useClaimDeviceMutation();
  const hasFreshEntitlement = useGetEntitlementQuery().data !== undefined;
  const isClaimable = hasFreshEntitlement && access?.planState === 'other_device';
  const isUnclaimed = isClaimable && !access.entitlement.hasActiveDevice;

  const promptIfHeldElsewhere = useEffectEvent(() => {
    if (isClaimable && !isUnclaimed) {
      promptForClaim();
    }
  });

  useEffect(() => promptIfHeldElsewhere(), [hasFreshEntitlement]);

  useEffect(() => {
    if (isUnclaimed) {
      claimDevice();
    }
  }, [claimDevice, isUnclaimed]);
}
