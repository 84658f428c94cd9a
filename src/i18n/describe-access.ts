import type { TFunction } from 'i18next';
import type { Access } from '../domain/access';

/** Names what limits a device without a plan. Returns null during an ordinary trial. */
export function describeAccessLimit(
  t: TFunction,
  { planState, trialEndReason }: Access,
): string | null {
  if (planState === 'expired' || planState === 'other_device') {
    return t(`plan.states.${planState}`);
  }
  return trialEndReason && t(`plan.trialEnded.${trialEndReason}`);
}
