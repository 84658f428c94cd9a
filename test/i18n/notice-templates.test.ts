import { buildNoticeSchema } from '../../src/domain/forms/business-form';
import { buildNoticeTemplate, NOTICE_PLACEHOLDERS } from '../../src/i18n/notice-templates';

const SCHEMA = buildNoticeSchema(NOTICE_PLACEHOLDERS);

describe.each([
  {
    language: 'en' as const,
    placeholders: ['[BUSINESS NAME]', '[ADDRESS]', '[EMAIL]'],
    article13Terms: ['controller', '6(1)(b)', 'European Union', 'For how long', 'erase', 'Garante'],
  },
  {
    language: 'it' as const,
    placeholders: ['[NOME ATTIVITÀ]', '[INDIRIZZO]', '[EMAIL]'],
    article13Terms: ['titolare', 'art. 6', 'Unione', 'quanto tempo', 'cancellazione', 'Garante'],
  },
])('buildNoticeTemplate in language $language', ({ language, placeholders, article13Terms }) => {
  it('inserts the business name literally', () => {
    expect(buildNoticeTemplate(language, ' Fit$& Co ')).toContain(' Fit$& Co, ');
  });

  it('keeps the name placeholder for a blank business name', () => {
    expect(buildNoticeTemplate(language, ' ')).toContain(placeholders[0]);
  });

  it.each(placeholders)('is invalid while %s remains', placeholder => {
    const text = buildNoticeTemplate(language, '').replace(/\[.+?\]/g, match =>
      match === placeholder ? match : 'Aurora',
    );

    expect(() => SCHEMA.validateSync(text)).toThrow('unfilledPlaceholder');
  });

  it('is valid once every placeholder is filled', () => {
    const text = buildNoticeTemplate(language, '').replace(/\[.+?\]/g, 'Aurora');

    expect(SCHEMA.isValidSync(text)).toBe(true);
  });

  it.each(article13Terms)('covers the article 13 topic "%s"', term => {
    expect(buildNoticeTemplate(language, 'Aurora')).toContain(term);
  });
});
