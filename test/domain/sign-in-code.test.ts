import { extractSignInCode, formatSignInCode } from '../../src/domain/sign-in-code';
import { createI18n } from '../../src/i18n/create-i18n';

const CODE = '7K2M9QXA4TBC8HJN3VWZ5DEF';

it('formatSignInCode writes groups of four characters', () => {
  expect(formatSignInCode(CODE)).toBe('7K2M 9QXA 4TBC 8HJN 3VWZ 5DEF');
});

describe('extractSignInCode', () => {
  it('removes spaces, hyphens and line breaks', () => {
    expect(extractSignInCode(' 7K2M-9QXA 4TBC\n8HJN–3VWZ 5DEF\n')).toBe(CODE);
  });

  it.each(['it', 'en'] as const)('accepts the whole shared message in language %s', language => {
    const { t } = createI18n(language);
    const message = t('signInCode.shareText', { code: formatSignInCode(CODE) });

    expect(extractSignInCode(message)).toBe(CODE);
  });
});
