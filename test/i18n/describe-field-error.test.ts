import { FIELD_ERRORS } from '../../src/domain/forms/validation';
import { createI18n } from '../../src/i18n/create-i18n';
import { describeFieldError } from '../../src/i18n/describe-field-error';

describe.each(['en', 'it'] as const)('describeFieldError in language %s', language => {
  const { t } = createI18n(language);

  it.each(Object.values(FIELD_ERRORS))('translates %s and fills in its limits', errorCode => {
    expect(describeFieldError(t, errorCode, '')).not.toMatch(/validation\.|\{\{/);
  });

  it('names only the placeholders that remain in the text', () => {
    const message = describeFieldError(t, 'unfilledPlaceholder', 'Aurora, [INDIRIZZO], [EMAIL]');

    expect(message.match(/\[.+?\]/g)?.sort()).toEqual(['[EMAIL]', '[INDIRIZZO]']);
  });
});
