import { ACTIVE_PLAN, buildDocument, buildEntitlement, buildMember } from '../builders';
import { buildCardSides } from '../documents/side-readings';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const BUSINESS_NAME = 'Palestra Aurora';
export const OFFLINE_MESSAGE = "You're offline — try again when connected";

export const ENTITLEMENTS = {
  active: buildEntitlement(ACTIVE_PLAN),
  grace: buildEntitlement({ ...ACTIVE_PLAN, status: 'grace' }),
  expired: buildEntitlement({ ...ACTIVE_PLAN, status: 'expired', trialDaysLeft: 0 }),
  otherDevice: buildEntitlement({ ...ACTIVE_PLAN, isActiveDevice: false }),
  atMemberCap: buildEntitlement({ ...ACTIVE_PLAN, memberCount: 150 }),
  verificationsSpent: buildEntitlement({ verificationsUsed: 10, verificationsLeft: 0 }),
  trialDaysElapsed: buildEntitlement({ trialDaysLeft: 0 }),
};

/** The member shares no id, tax code or document number with the default holder. */
export function buildOtherMember(surname: string, expiryDate = '2033-03-14') {
  const number = `${surname.slice(0, 2).toUpperCase()}12345AB`;
  return buildMember({
    id: `member-${surname}`,
    surname,
    givenNames: 'Anna',
    taxCode: null,
    documents: [buildDocument({ id: `document-${surname}`, number, expiryDate })],
  });
}

// The statuses are those of 1 March 2027, the date on which every test starts.
export const VALID_MEMBER = buildOtherMember('Verdi');
export const EXPIRING_MEMBER = buildOtherMember('Neri', '2027-03-11');
export const EXPIRED_MEMBER = buildOtherMember('Rossi', '2027-02-20');
export const MEMBERS = [VALID_MEMBER, EXPIRING_MEMBER, EXPIRED_MEMBER];

export const EXPIRED_CARD = buildCardSides({ expiryDate: '2027-02-20' });
export const NEW_CARD = buildCardSides({ documentNumber: 'CB99999ZZ' });
