import { parseSide } from '../../../src/domain/document-parser/parse-side';
import { replaceText } from '../../support/documents/ocr-faults';
import {
  buildCardBackLines,
  buildCardFrontLines,
  buildColumn,
} from '../../support/documents/ocr-lines';

describe('parseSide', () => {
  it('reads the front of an Italian card', () => {
    const side = parseSide(buildCardFrontLines());

    expect(side).toMatchObject({
      printedFields: {
        surname: 'BIANCHI',
        givenNames: 'GIULIA',
        birthPlace: 'MILANO (MI)',
        birthDate: '1992-03-14',
        sex: 'F',
        nationality: 'ITA',
        issuingCountry: 'ITA',
        issueDate: '2023-06-09',
        expiryDate: '2033-03-14',
      },
      unlabelledNumber: 'CA48213KD',
    });
  });

  it("keeps neither the address nor the parents' names", () => {
    const side = parseSide(buildCardBackLines());

    expect(JSON.stringify(side)).not.toMatch(/TIGLI|MONZA|PARISI|GALLI/);
  });

  it("does not take a parent for the holder when glare cuts the parents' label", () => {
    const lines = replaceText(buildCardBackLines(), / E NOME.*/, '');

    expect(parseSide(lines).printedFields.surname).toBeNull();
  });

  it('survives a JSON round trip', () => {
    const side = parseSide(buildCardBackLines());

    expect(JSON.parse(JSON.stringify(side))).toStrictEqual(side);
  });

  it('leaves a field null when its value was not read', () => {
    expect(parseSide(buildCardFrontLines({ surname: null })).printedFields.surname).toBeNull();
  });

  it('identifies a date by its order when its label was not read', () => {
    const lines = replaceText(buildCardFrontLines(), 'EMISSIONE / ISSUING', '');

    expect(parseSide(lines).printedFields.issueDate).toBe('2023-06-09');
  });

  it('ignores a paper form above the card', () => {
    const form = buildColumn(['Cognome', 'VERDI', 'Nome', 'ADA', '11.01.2027'], { y: -400 });

    const side = parseSide([...form, ...buildCardFrontLines()]);

    expect(side.printedFields).toEqual(parseSide(buildCardFrontLines()).printedFields);
  });

  it('ignores a phone number below the card', () => {
    const unrelatedLines = buildColumn(['0211223344'], { y: 1000, height: 60 });

    expect(parseSide([...unrelatedLines, ...buildCardFrontLines()]).unlabelledNumber).toBe(
      'CA48213KD',
    );
  });

  it('reads a foreign card by its English labels', () => {
    const lines = buildColumn(['Sukunimi/Surname', 'MÄKELÄ', 'Numero/Document no.', 'XK4837592']);

    expect(parseSide(lines).printedFields).toMatchObject({
      surname: 'MÄKELÄ',
      documentNumber: 'XK4837592',
    });
  });

  it('reads a value that follows its label and a colon', () => {
    const lines = buildColumn(['Nom : GIRARD', 'Prénom(s) : Léa, Camille']);

    expect(parseSide(lines).printedFields).toMatchObject({
      surname: 'GIRARD',
      givenNames: 'LÉA CAMILLE',
    });
  });

  it('separates two columns that OCR returned as one line', () => {
    const lines = buildColumn(['EMISSIONE  SCADENZA', '09.06.2023 14.03.2033']);

    expect(parseSide(lines).printedFields).toMatchObject({
      issueDate: '2023-06-09',
      expiryDate: '2033-03-14',
    });
  });

  it('reads a provisional tax code by its label', () => {
    const lines = buildCardBackLines({ taxCode: '90412375561' });

    expect(parseSide(lines).printedFields.taxCode).toBe('90412375561');
  });
});
