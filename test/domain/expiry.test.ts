import { NO_EXPIRY_DATE } from '../../src/domain/dates';
import { getExpiryStatus } from '../../src/domain/expiry';

describe('getExpiryStatus', () => {
  it.each([
    ['expired', 'is yesterday', '2027-02-28'],
    ['expiring', 'is today', '2027-03-01'],
    ['expiring', 'is warnDays ahead', '2027-03-31'],
    ['valid', 'is one day beyond warnDays', '2027-04-01'],
    ['valid', 'is NO_EXPIRY_DATE', NO_EXPIRY_DATE],
  ])('returns %s when expiryDate %s', (expectedStatus, _, expiryDate) => {
    expect(getExpiryStatus(expiryDate, '2027-03-01', 30)).toBe(expectedStatus);
  });

  it('extends the expiring period with warnDays', () => {
    expect(getExpiryStatus('2027-05-30', '2027-03-01', 90)).toBe('expiring');
  });
});
