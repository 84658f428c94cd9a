import { resolveNumber } from '../../../../src/domain/document-parser/reconciliation/resolve-number';
import { buildPassportSide } from '../../../support/documents/side-readings';

function resolveForeignNumber(documentNumber: string, printedNumber: string | null) {
  const side = buildPassportSide({ issuingCountry: 'AUT', documentNumber });
  const mrz = { ...side.mrz!, misreadFillers: '«' };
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
    ['the print has a different digit', 'XK4837592', 'XK4837492'],
    ['the print has 6 for G', 'XK48G7592', 'XK4867592'],
    ['no print tells G from 6', 'XK48G7592', null],
    ['no print tells a final K from a filler', 'XP483759K', null],
  ])('is uncertain when %s', (_, mrzNumber, printedNumber) => {
    expect(resolveForeignNumber(mrzNumber, printedNumber).isUncertain).toBe(true);
  });
});
