import type { Entitlement } from '../types/api';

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

function getPlanState(entitlement: Entitlement): PlanState {
  if (entitlement.plan === 'none') {
    return 'none';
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

export function getAccess(entitlement: Entitlement): Access {
  const planState = getPlanState(entitlement);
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
