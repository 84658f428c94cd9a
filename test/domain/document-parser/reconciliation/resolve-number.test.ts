import { resolveNumber } from '../../../../src/domain/document-parser/reconciliation/resolve-number';
import { buildPassportSide } from '../../../support/documents/side-readings';

function buildForeignMrz(documentNumber: string) {
  return buildPassportSide({ issuingCountry: 'AUT', documentNumber }).mrz!;
}

function resolveForeignNumber(documentNumber: string, printedNumber: string | null) {
  const mrz = { ...buildForeignMrz(documentNumber), misreadFillers: '«' };
  return resolveNumber(mrz, mrz, { value: printedNumber, isIdentified: false });
}

describe('resolveNumber', () => {
  it('overrules a printed lookalike that fails the check digit', () => {
    const resolution = resolveForeignNumber('XK4837592', 'XK4B37592');

    expect(resolution).toEqual({ value: 'XK4837592', isUncertain: false });
  });

  it('drops a final K that the print does not have', () => {
    const resolution = resolveForeignNumber('XP483759K', 'XP483759');

    expect(resolution).toEqual({ value: 'XP483759', isUncertain: false });
  });

  it('ignores an unlabelled code that does not resemble the number', () => {
    expect(resolveForeignNumber('XK4837592', '0211223344').isUncertain).toBe(false);
  });

  it.each([
    ['no print', null],
    ['a print that agrees with the scanned MRZ', 'XK4837592'],
  ])('is uncertain about a repair from 5 to S with %s', (_, value) => {
    const mrz = buildForeignMrz('XK4837S92');
    const scannedMrz = { ...mrz, documentNumber: 'XK4837592' };

    expect(resolveNumber(scannedMrz, mrz, { value, isIdentified: false }).isUncertain).toBe(true);
  });

  it('is uncertain when a final K may be the only misread filler', () => {
    const mrz = buildForeignMrz('XP483759K');

    expect(resolveNumber(mrz, mrz, { value: null, isIdentified: false }).isUncertain).toBe(true);
  });

  it('proposes the printed 6 for a G that the check digit cannot tell from it', () => {
    expect(resolveForeignNumber('XK48G7592', 'XK4867592').value).toBe('XK4867592');
  });

  it.each([
    ['the print has a different digit', 'XK4837592', 'XK4837492'],
    ['the print has 6 for G', 'XK48G7592', 'XK4867592'],
    ['no print tells G from 6', 'XK48G7592', null],
    ['no print tells a final K from a filler', 'XP483759K', null],
  ])('is uncertain when %s', (_, mrzNumber, printedNumber) => {
    expect(resolveForeignNumber(mrzNumber, printedNumber).isUncertain).toBe(true);
  });
});
