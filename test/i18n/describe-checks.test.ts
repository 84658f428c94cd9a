import { NO_EXPIRY_DATE } from '../../src/domain/dates';
import type { Check, CheckCode, CheckResult } from '../../src/domain/document';
import type { Language } from '../../src/domain/languages';
import { createI18n } from '../../src/i18n/create-i18n';
import {
  describeChecks,
  formatCheckSentence,
  type LiveCheckContext,
} from '../../src/i18n/describe-checks';
import { DEFAULT_FIELDS } from '../support/documents/fields';

type Case = [code: CheckCode, result: CheckResult, detail: string, en: string, it: string];

const CONTEXT = { today: '2027-03-10', taxCode: DEFAULT_FIELDS.taxCode };

const STORED_CASES: Case[] = [
  ['expired', 'fail', '2027-03-01', 'expired. Expiry date: 01/03/2027', 'scaduto. Scadenza: 01/03'],
  ['expiring', 'warn', '2027-03-20', 'soon. Expiry date: 20/03/2027', 'scadenza. Scadenza: 20/03'],
  ['expiring', 'pass', '2033-03-14', 'valid until 14/03/2033', 'valido fino al 14/03/2033'],
  ['expiring', 'pass', NO_EXPIRY_DATE, 'no expiry', 'senza scadenza'],
  ['taxcode_invalid', 'warn', 'missing', 'health card', 'tessera sanitaria'],
  ['taxcode_invalid', 'fail', 'provisional', '11 digits', '11 cifre'],
  ['taxcode_invalid', 'fail', 'length', 'have 16 characters', 'avere 16 caratteri'],
  ['taxcode_invalid', 'fail', 'format', 'out of place', 'fuori posto'],
  ['taxcode_invalid', 'fail', 'check_character', 'last letter', 'ultima lettera'],
  ['taxcode_mismatch', 'warn', 'surname,sex', ': surname, sex.', ': cognome, sesso.'],
  ['taxcode_mismatch', 'warn', 'birthDate', ': date of birth.', ': data di nascita.'],
  ['taxcode_mismatch', 'pass', '', 'code matches', 'fiscale coerente'],
  ['mrz_checksum', 'fail', 'expiryDate', 'digits are wrong', 'controllo errate'],
  ['mrz_checksum', 'fail', '', 'digits are wrong', 'controllo errate'],
  ['mrz_checksum', 'warn', 'not_found', 'not found', 'non trovate'],
  ['mrz_checksum', 'pass', '', 'digits are correct', 'controllo corrette'],
  ['underage', 'warn', '', 'Warning: Under 18', 'Attenzione: Minorenne'],
  ['underage', 'pass', 'guardian_recorded', 'guardian recorded', 'tutore indicato'],
  ['underage', 'pass', '', 'Passed: Adult', 'Superato: Maggiorenne'],
  [
    'mrz_checksum',
    'warn',
    'expiryDate',
    'confirmed it: expiry date.',
    'modificati: data di scadenza.',
  ],
  ['unreadable_field', 'warn', 'sex,taxCode', ': sex, tax code.', ': sesso, codice fiscale.'],
  ['unreadable_field', 'pass', '', 'Every field was read', 'sono stati letti'],
];

const LIVE_CASES: Case[] = [
  ['expired', 'fail', '2027-03-01', '01/03/2027, 9 days ago', '01/03/2027, 9 giorni fa'],
  ['expired', 'fail', '2027-03-09', 'yesterday', 'ieri'],
  ['expiring', 'warn', '2027-03-10', 'today', 'oggi'],
  ['expiring', 'warn', '2027-03-11', 'tomorrow', 'domani'],
  ['expiring', 'warn', '2027-03-20', '20/03/2027, in 10 days', '20/03/2027, tra 10 giorni'],
  ['taxcode_mismatch', 'warn', 'birthDate', 'encodes 14/03/1992', 'Indica 14/03/1992'],
  ['taxcode_mismatch', 'warn', 'birthDate,sex', 'date of birth, sex', 'data di nascita, sesso'],
];

function describeCheck(check: Check, language: Language, context?: LiveCheckContext) {
  const { t } = createI18n(language);
  return formatCheckSentence(t, describeChecks(t, [check], context)[0]);
}

describe.each([
  ['a stored check', STORED_CASES, undefined],
  ['a check of an open form', LIVE_CASES, CONTEXT],
])('describeChecks for %s', (_, cases, context) => {
  it.each(cases)('describes %s %s %j in both languages', (code, result, detail, ...phrases) => {
    const [englishPhrase, italianPhrase] = phrases;

    expect(describeCheck({ code, result, detail }, 'en', context)).toContain(englishPhrase);
    expect(describeCheck({ code, result, detail }, 'it', context)).toContain(italianPhrase);
  });
});

describe('describeChecks', () => {
  const { t } = createI18n('en');

  it('lists failures, then warnings, then passes', () => {
    const descriptions = describeChecks(t, [
      { code: 'mrz_checksum', result: 'pass', detail: '' },
      { code: 'underage', result: 'warn', detail: '' },
      { code: 'expired', result: 'fail', detail: '2027-03-01' },
    ]);

    expect(descriptions.map(({ check }) => check.result)).toEqual(['fail', 'warn', 'pass']);
  });

  it.each(['expired', 'taxcode_invalid'] as const)('omits the implied pass of %s', code => {
    expect(describeChecks(t, [{ code, result: 'pass', detail: '' }])).toEqual([]);
  });
});
