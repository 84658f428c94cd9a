import type { Language } from '../../src/domain/languages';
import { createI18n } from '../../src/i18n/create-i18n';
import { buildMemberReport } from '../../src/i18n/member-report';
import type { Member } from '../../src/types/api';
import { buildDocument, buildMember } from '../support/builders';

function buildReportLines(overrides: Partial<Member> = {}, language: Language = 'en') {
  const { t } = createI18n(language);
  return buildMemberReport(t, language, buildMember(overrides), "Fit & Fun d'Oro").split('\n');
}

describe('buildMemberReport', () => {
  it('starts with the unescaped business name', () => {
    expect(buildReportLines()[0]).toBe("Personal data held by Fit & Fun d'Oro");
  });

  it.each([
    ['en', ['Surname: Bianchi', 'Nationality: Italy', 'Notice version: 1']],
    ['it', ['Cognome: Bianchi', 'Cittadinanza: Italia', 'Versione informativa: 1']],
  ] as const)('labels the values in language %s', (language, expectedLines) => {
    expect(buildReportLines({}, language)).toEqual(expect.arrayContaining([...expectedLines]));
  });

  it('omits an empty field', () => {
    expect(buildReportLines({ taxCode: null }).join()).not.toContain('Tax code');
  });

  it('includes replaced documents', () => {
    const documents = [buildDocument(), buildDocument({ number: '00123456', current: false })];

    const lines = buildReportLines({ documents }).filter(line => line.includes('number'));

    expect(lines).toEqual(['Document number: CA48213KD', 'Document number: 00123456']);
  });

  it.each([
    [
      { checks: [{ code: 'expired' as const, result: 'fail' as const, detail: '2026-12-01' }] },
      'Failed: Document expired. Expiry date: 01/12/2026.',
    ],
    [{ overriddenFlags: true }, 'Confirmed despite flags'],
    [{ editedAt: '2027-01-07T10:00:00Z' }, 'Checked on 05/01/2027. Corrected on 07/01/2027.'],
  ])('describes a document with %j', (overrides, expectedLine) => {
    expect(buildReportLines({ documents: [buildDocument(overrides)] })).toContain(expectedLine);
  });

  it.each([
    [true, 'Signed'],
    [false, 'Not signed'],
  ])('describes hasSignature=%s', (hasSignature, expectedLine) => {
    const consent = { ...buildMember().consent, hasSignature };

    expect(buildReportLines({ consent })).toContain(expectedLine);
  });
});
