import Papa from 'papaparse';
import { NO_EXPIRY_DATE } from '../../src/domain/dates';
import type { Language } from '../../src/domain/languages';
import { createI18n } from '../../src/i18n/create-i18n';
import { buildRegisterCsv } from '../../src/i18n/register-csv';
import type { Member } from '../../src/types/api';
import { buildDocument, buildMember } from '../support/builders';
import { DEFAULT_FIELDS } from '../support/documents/fields';

function exportRows(members: Member[], language: Language = 'en') {
  const csv = buildRegisterCsv(createI18n(language).t, language, members);
  return Papa.parse<Record<string, string>>(csv, { delimiter: ';', header: true }).data;
}

describe('buildRegisterCsv', () => {
  it('writes every column in English', () => {
    expect(exportRows([buildMember({ guardianName: 'Anna Neri' })])).toEqual([
      {
        Surname: 'Bianchi',
        'Given names': 'Giulia',
        'Date of birth': '14/03/1992',
        'Place of birth': 'Milano (MI)',
        Sex: 'F',
        'Tax code': DEFAULT_FIELDS.taxCode,
        Nationality: 'Italy',
        'Parent or guardian': 'Anna Neri',
        'Document type': 'ID card',
        'Document number': 'CA48213KD',
        'Issuing country': 'Italy',
        'Issue date': '09/06/2023',
        'Expiry date': '14/03/2033',
        'Enrolled on': '05/01/2027',
        'Notice acknowledged on': '05/01/2027',
        'Notice version': '1',
      },
    ]);
  });

  it('translates headers and values into Italian', () => {
    expect(exportRows([buildMember()], 'it')).toMatchObject([
      { Cognome: 'Bianchi', Cittadinanza: 'Italia', 'Tipo di documento': 'Carta d’identità' },
    ]);
  });

  it('writes one row per member, in the given order', () => {
    const surnames = ['D’Angelo', 'Rossi; "Red"', 'Łukasik'];

    const rows = exportRows(surnames.map(surname => buildMember({ surname })));

    expect(rows.map(row => row.Surname)).toEqual(surnames);
  });

  it('writes only the header for an empty register', () => {
    expect(buildRegisterCsv(createI18n('en').t, 'en', [])).toMatch(/^\uFEFFSurname;.*version$/);
  });

  it('writes only the current document', () => {
    const documents = [buildDocument({ number: 'AX1234567', current: false }), buildDocument()];

    expect(exportRows([buildMember({ documents })])).toMatchObject([
      { 'Document number': 'CA48213KD' },
    ]);
  });

  it('leaves null values empty', () => {
    const member = buildMember({ taxCode: null, documents: [buildDocument({ issueDate: null })] });

    expect(exportRows([member])).toMatchObject([{ 'Tax code': '', 'Issue date': '' }]);
  });

  it('writes NO_EXPIRY_DATE in words', () => {
    const member = buildMember({ documents: [buildDocument({ expiryDate: NO_EXPIRY_DATE })] });

    expect(exportRows([member])).toMatchObject([{ 'Expiry date': 'No expiry' }]);
  });

  it('keeps the leading zeros of a tax code and a document number', () => {
    const documents = [buildDocument({ number: '00123456' })];

    expect(exportRows([buildMember({ taxCode: '01234567890', documents })])).toMatchObject([
      { 'Tax code': '="01234567890"', 'Document number': '="00123456"' },
    ]);
  });

  it.each(['surname', 'givenNames', 'birthPlace', 'taxCode', 'guardianName'])(
    'escapes a formula in %s',
    name => {
      const [row] = exportRows([buildMember({ [name]: '=1+1' })]);

      expect(Object.values(row)).toContain("'=1+1");
    },
  );
});
