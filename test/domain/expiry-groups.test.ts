import { groupByExpiry } from '../../src/domain/expiry-groups';
import { getExpiryDate } from '../../src/domain/member';
import { buildDocument, buildMember } from '../support/builders';

const TODAY = '2027-03-01';

function buildMembers(...expiryDates: string[]) {
  return expiryDates.map(expiryDate => buildMember({ documents: [buildDocument({ expiryDate })] }));
}

describe('groupByExpiry', () => {
  it('separates expired from expiring members and omits valid ones', () => {
    const [expired, expiring, valid] = buildMembers('2027-02-28', '2027-03-01', '2027-04-01');

    const groups = groupByExpiry([expired, expiring, valid], TODAY, 30);

    expect(groups).toEqual({ expired: [expired], expiring: [expiring] });
  });

  it('sorts each group by ascending expiry date', () => {
    const members = buildMembers('2027-03-20', '2027-02-10', '2027-03-05', '2026-12-31');

    const { expired, expiring } = groupByExpiry(members, TODAY, 30);

    expect(expired.map(getExpiryDate)).toEqual(['2026-12-31', '2027-02-10']);
    expect(expiring.map(getExpiryDate)).toEqual(['2027-03-05', '2027-03-20']);
  });

  it('keeps the input order of members with equal expiry dates', () => {
    const documents = [buildDocument({ expiryDate: TODAY })];
    const members = ['Bianchi', 'Rossi'].map(surname => buildMember({ surname, documents }));

    expect(groupByExpiry(members, TODAY, 30).expiring).toEqual(members);
  });

  it('ignores a replaced document', () => {
    const oldDocument = buildDocument({ expiryDate: '2020-01-01', current: false });
    const member = buildMember({ documents: [oldDocument, buildDocument()] });

    expect(groupByExpiry([member], TODAY, 30).expired).toEqual([]);
  });
});
