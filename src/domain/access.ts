import type { Entitlement } from '../types/api';
import { getLocalDate, type IsoDate } from './dates';

export type PlanState = 'none' | 'active' | 'grace' | 'expired' | 'other_device';

export type TrialEndReason = 'verifications' | 'days';

/** What this device may do. The server enforces it; the app uses it to explain a refusal early. */
export interface Access {
  entitlement: Entitlement;
  planState: PlanState;
  hasPlan: boolean;
  trialEndReason: TrialEndReason | null;
  canVerify: boolean;
  isAtMemberCap: boolean;
}

function getPlanState(entitlement: Entitlement, today: IsoDate): PlanState {
  if (entitlement.plan === 'none') {
    return 'none';
  }
  // A cached `status` is stale while the device is offline.
  if (entitlement.expiresAt && getLocalDate(entitlement.expiresAt) < today) {
    return 'expired';
  }
  if (entitlement.status === 'expired' || entitlement.isActiveDevice) {
    return entitlement.status;
  }
  return 'other_device';
}

function getTrialEndReason(entitlement: Entitlement): TrialEndReason | null {
  if (entitlement.verificationsLeft === 0) {
    return 'verifications';
  }
  return entitlement.trialDaysLeft === 0 ? 'days' : null;
}

export function getAccess(entitlement: Entitlement, today: IsoDate): Access {
  const planState = getPlanState(entitlement, today);
  const hasPlan = planState === 'active' || planState === 'grace';
  const trialEndReason = getTrialEndReason(entitlement);
  return {
    entitlement,
    planState,
    hasPlan,
    trialEndReason,
    canVerify: hasPlan || trialEndReason === null,
    isAtMemberCap: entitlement.memberCount >= entitlement.memberCap,
  };
}
