import type { DocumentFields } from '../../../../src/domain/document';
import type { MrzSegments } from '../../../../src/domain/document-parser/mrz/mrz-segments';
import { repairMrz } from '../../../../src/domain/document-parser/mrz/repair-mrz';
import { verifyMrz } from '../../../../src/domain/document-parser/mrz/verify-mrz';
import { buildCardSides } from '../../../support/documents/side-readings';

const NO_PRINT = { documentNumber: null, birthDate: null, expiryDate: null };

function buildSegments(misreadSegments: Partial<MrzSegments>, fields?: Partial<DocumentFields>) {
  return { ...buildCardSides(fields)[1].mrz!, ...misreadSegments };
}

function buildForeignSegments(documentNumber: string, misreadNumber: string) {
  return buildSegments(
    { documentNumber: misreadNumber },
    { issuingCountry: 'AUT', documentNumber },
  );
}

describe('repairMrz', () => {
  it('applies the Italian format where the check digit cannot tell G from 6', () => {
    const segments = buildSegments(
      { documentNumber: 'CA4G2136D' },
      { documentNumber: 'CA46213GD' },
    );

    expect(repairMrz(segments, NO_PRINT).documentNumber).toBe('CA46213GD');
  });

  it('restores a letter O that was read as a zero', () => {
    const segments = buildForeignSegments('X43O77394', 'X43077394');

    expect(repairMrz(segments, NO_PRINT).documentNumber).toBe('X43O77394');
  });

  it('refuses a repair when two candidates satisfy the check digits', () => {
    const segments = buildForeignSegments('XO3707394', 'X03707394');

    expect(repairMrz(segments, NO_PRINT).documentNumber).toBe('X03707394');
  });

  it('combines an MRZ and a print that are each misread in a different position', () => {
    const segments = buildForeignSegments('XK4837592', 'XK4B37592');

    const mrz = repairMrz(segments, { ...NO_PRINT, documentNumber: 'XK4837S92' });

    expect(mrz.documentNumber).toBe('XK4837592');
  });

  it('adopts a printed date that satisfies the check digits', () => {
    const segments = buildSegments({ birthDate: '920814' });

    expect(repairMrz(segments, { ...NO_PRINT, birthDate: '1992-03-14' }).birthDate).toBe('920314');
  });

  it('refuses a repair when the composite check digit stays wrong', () => {
    const segments = buildSegments({ birthDate: '920814', finalCheckDigits: '<' });

    expect(repairMrz(segments, { ...NO_PRINT, birthDate: '1992-03-14' }).birthDate).toBe('920814');
  });

  it('leaves a date invalid when both the MRZ and the print were altered', () => {
    const segments = buildSegments({ expiryDate: '430314' });

    const mrz = repairMrz(segments, { ...NO_PRINT, expiryDate: '2043-03-14' });

    expect(verifyMrz(mrz).invalidFields).toEqual(['expiryDate']);
  });

  it('does not take a misread filler for data to satisfy a wrong composite check digit', () => {
    const acceptedDigits = [...'0123456789'].filter(finalCheckDigits => {
      const segments = buildSegments({ optionalData: ['', 'E<<<'], finalCheckDigits });
      return verifyMrz(repairMrz(segments, NO_PRINT)).isValid;
    });

    expect(acceptedDigits).toEqual([buildSegments({}).finalCheckDigits]);
  });

  it('restores fillers of the optional data that were read as letters', () => {
    const segments = buildSegments({ optionalData: ['C<<<<S<<<', 'E<<<K<'] });

    expect(verifyMrz(repairMrz(segments, NO_PRINT)).isValid).toBe(true);
  });
});
