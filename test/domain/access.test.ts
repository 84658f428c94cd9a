import { getAccess } from '../../src/domain/access';
import { ACTIVE_PLAN, buildEntitlement } from '../support/builders';

const TODAY = '2027-03-01';

describe('getAccess in the trial', () => {
  it('allows the last verification on the last day', () => {
    const access = getAccess(buildEntitlement({ verificationsLeft: 1, trialDaysLeft: 1 }), TODAY);

    expect(access).toMatchObject({ planState: 'none', hasPlan: false, canVerify: true });
  });

  it.each([
    ['verifications', { verificationsLeft: 0 }],
    ['days', { trialDaysLeft: 0 }],
  ])('blocks when no %s are left', (trialEndReason, overrides) => {
    const access = getAccess(buildEntitlement(overrides), TODAY);

    expect(access).toMatchObject({ canVerify: false, trialEndReason });
  });
});

describe('getAccess with a plan', () => {
  it.each(['active', 'grace'] as const)('ignores the trial limits in status %s', status => {
    const access = getAccess(
      buildEntitlement({ ...ACTIVE_PLAN, status, verificationsLeft: 0 }),
      TODAY,
    );

    expect(access).toMatchObject({ planState: status, hasPlan: true, canVerify: true });
  });

  it.each([
    ['expired', { status: 'expired' }],
    ['expired', { status: 'expired', isActiveDevice: false }],
    ['other_device', { isActiveDevice: false }],
  ] as const)('applies the trial limits in state %s for %j', (planState, overrides) => {
    const access = getAccess(
      buildEntitlement({ ...ACTIVE_PLAN, ...overrides, trialDaysLeft: 0 }),
      TODAY,
    );

    expect(access).toMatchObject({ planState, hasPlan: false, canVerify: false });
  });

  it('lets another device spend the remaining trial', () => {
    const access = getAccess(buildEntitlement({ ...ACTIVE_PLAN, isActiveDevice: false }), TODAY);

    expect(access.canVerify).toBe(true);
  });

  it.each([
    [149, false],
    [150, true],
  ])('with %i members sets isAtMemberCap to %s', (memberCount, isAtMemberCap) => {
    const access = getAccess(buildEntitlement({ ...ACTIVE_PLAN, memberCount }), TODAY);

    expect(access.isAtMemberCap).toBe(isAtMemberCap);
  });

  it('reads a cached plan as expired after the day of expiresAt', () => {
    const entitlement = buildEntitlement({ ...ACTIVE_PLAN, expiresAt: '2027-02-28T12:00:00Z' });

    expect(getAccess(entitlement, TODAY).planState).toBe('expired');
  });
});
