import { createI18n } from '../../src/i18n/create-i18n';
import { describeApiError } from '../../src/i18n/describe-api-error';

const { t } = createI18n('en');

describe('describeApiError', () => {
  it.each([
    ['offline', 'errors.offline'],
    ['duplicate_member', 'errors.duplicate'],
    ['receipt_in_use', 'errors.receiptInUse'],
    ['code_of_a_newer_server', 'errors.unexpected'],
    [undefined, 'errors.unexpected'],
  ] as const)('translates code %s with %s', (code, key) => {
    expect(describeApiError(t, { code })).toBe(t(key));
  });
});
