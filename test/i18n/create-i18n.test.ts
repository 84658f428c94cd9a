import { createI18n } from '../../src/i18n/create-i18n';

describe('createI18n without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;

  beforeEach(() => {
    Object.assign(Intl, { PluralRules: undefined });
  });

  afterEach(() => {
    Object.assign(Intl, { PluralRules });
  });

  it.each([
    ['en', ['0 days', '1 day', '2 days']],
    ['it', ['0 giorni', '1 giorno', '2 giorni']],
  ] as const)('selects the plural forms of language %s', (language, expectedTexts) => {
    const { t } = createI18n(language);

    expect([0, 1, 2].map(count => t('common.days', { count }))).toEqual(expectedTexts);
  });
});
