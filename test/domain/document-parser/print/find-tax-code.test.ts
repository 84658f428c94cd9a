import { buildRows } from '../../../../src/domain/document-parser/layout/build-rows';
import { findTaxCode } from '../../../../src/domain/document-parser/print/find-tax-code';
import { computeCheckCharacter } from '../../../../src/domain/tax-code';
import { buildColumn } from '../../../support/documents/ocr-lines';

const findInText = (text: string) => findTaxCode(buildRows(buildColumn([text])));

describe('findTaxCode', () => {
  it.each([
    ['inserted spaces', 'BNC GLI92C54 F205X'],
    ['other text on its row', 'FISCAL CODE BNCGLI92C54F205X 00412.1.A00'],
    ['digits for letters', '8NC6L192C54F205X'],
    ['letters for digits', 'BNCGLI9ZC54F2o5X'],
    ['an omocode letter for a digit', 'BNCGLI92CS4F205X'],
  ])('reads a code with %s', (_, text) => {
    expect(findInText(text)).toBe('BNCGLI92C54F205X');
  });

  it('keeps a genuine omocode letter', () => {
    const taxCode = 'BNCGLI92C54FS05' + computeCheckCharacter('BNCGLI92C54FS05');

    expect(findInText(taxCode)).toBe(taxCode);
  });

  it('returns a code with a wrong check character unchanged', () => {
    expect(findInText('BNCGLI92C54F205A')).toBe('BNCGLI92C54F205A');
  });

  it("ignores parents' names that would be a valid code with digits for O and I", () => {
    expect(findInText('SERRA MOSÈ - ESPOSITO IRENE')).toBeNull();
  });

  it('reads a code whose seven digits are all omocode letters', () => {
    const taxCode = 'BNCGLIVNCRQFNLR' + computeCheckCharacter('BNCGLIVNCRQFNLR');

    expect(findInText(taxCode)).toBe(taxCode);
  });

  it('ignores a birthplace and date of 16 letters and digits', () => {
    expect(findInText('NOVARA (NO) 25.02.1976')).toBeNull();
  });
});
