import { NO_EXPIRY_DATE } from '../../src/domain/dates';
import { createI18n } from '../../src/i18n/create-i18n';
import { describeValidity } from '../../src/i18n/describe-expiry';

describe('describeValidity', () => {
  it.each([
    ['expired', '2024-03-11', 'expired 11/03/2024'],
    ['expired', '2027-03-01', 'expired 9 days ago'],
    ['expired', '2027-03-09', 'expired yesterday'],
    ['expiring', '2027-03-10', 'expires today'],
    ['expiring', '2027-03-11', 'expires tomorrow'],
    ['expiring', '2027-03-20', 'expires in 10 days'],
    ['valid', '2033-03-14', 'until 14/03/2033'],
    ['valid', NO_EXPIRY_DATE, 'no expiry'],
  ] as const)('describes status %s with expiryDate %s', (status, expiryDate, expectedText) => {
    const { t } = createI18n('en');

    expect(describeValidity(t, expiryDate, status, '2027-03-10')).toBe(expectedText);
  });
});
