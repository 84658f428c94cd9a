import { NO_EXPIRY_DATE } from '../../../src/domain/dates';
import type { DocumentFields } from '../../../src/domain/document';
import type { MrzFormat } from '../../../src/domain/document-parser/mrz/mrz-segments';
import type { OcrLine } from '../../../src/domain/document-parser/ocr-line';
import { parseSide } from '../../../src/domain/document-parser/parse-side';
import { reconcileSides } from '../../../src/domain/document-parser/reconcile-sides';
import {
  buildTaxCode,
  DEFAULT_FIELDS,
  DEFAULT_PASSPORT_FIELDS,
} from '../../support/documents/fields';
import { buildMrzRows } from '../../support/documents/mrz-rows';
import { replaceText } from '../../support/documents/ocr-faults';
import {
  buildCardBackLines,
  buildCardFrontLines,
  buildMrzLines,
  buildPassportLines,
} from '../../support/documents/ocr-lines';

const UNFLAGGED = { mrzStatus: 'valid', mrzInvalidFields: [], uncertainFields: [] };

function readPhotos(...photos: OcrLine[][]) {
  return reconcileSides(photos.map(parseSide), 'id_card', '2027-01-09');
}

describe('reconcileSides', () => {
  it('reads every field of an Italian card', () => {
    const reading = readPhotos(buildCardFrontLines(), buildCardBackLines());

    expect(reading).toEqual({ documentType: 'id_card', fields: DEFAULT_FIELDS, ...UNFLAGGED });
  });

  it('gives the same reading when the sides are swapped', () => {
    const [front, back] = [buildCardFrontLines(), buildCardBackLines()];

    expect(readPhotos(back, front)).toEqual(readPhotos(front, back));
  });

  it('reads a passport although the operator chose ID card', () => {
    const reading = readPhotos(buildPassportLines());

    expect(reading).toEqual({
      documentType: 'passport',
      fields: DEFAULT_PASSPORT_FIELDS,
      ...UNFLAGGED,
    });
  });

  it('reads the print alone when there is no MRZ', () => {
    expect(readPhotos(buildCardFrontLines())).toMatchObject({
      fields: { ...DEFAULT_FIELDS, taxCode: null },
      mrzStatus: 'not_found',
    });
  });

  it('takes the century of a centenarian from the print', () => {
    const reading = readPhotos(buildPassportLines({ birthDate: '1925-03-14' }));

    expect(reading.fields.birthDate).toBe('1925-03-14');
  });

  it('drops an issue date in the future', () => {
    expect(readPhotos(buildPassportLines({ issueDate: '2028-06-09' })).fields.issueDate).toBeNull();
  });

  it.each([
    ['surname', 'Verdi'],
    ['birthDate', '1990-03-14'],
    ['sex', 'M'],
    ['nationality', 'ALB'],
    ['documentNumber', 'CB90577AZ'],
    ['expiryDate', '2035-03-14'],
  ])('marks %s uncertain when the front differs from the MRZ', (name, value) => {
    const reading = readPhotos(buildCardFrontLines({ [name]: value }), buildCardBackLines());

    expect(reading.uncertainFields).toEqual([name]);
  });

  it('reports an expiry date that was altered on both sides', () => {
    const front = buildCardFrontLines({ expiryDate: '2043-03-14' });
    const back = replaceText(buildCardBackLines(), 'F330314', 'F430314');

    expect(readPhotos(front, back)).toMatchObject({
      mrzStatus: 'invalid',
      mrzInvalidFields: ['expiryDate'],
    });
  });

  it("keeps another person's tax code as printed", () => {
    const taxCode = buildTaxCode({ ...DEFAULT_FIELDS, birthDate: '1992-03-15' });

    const reading = readPhotos(buildCardFrontLines(), buildCardBackLines({ taxCode }));

    expect(reading.fields).toEqual({ ...DEFAULT_FIELDS, taxCode });
  });
});

describe('reconcileSides with an MRZ alone', () => {
  const MRZ_FIELDS = {
    ...DEFAULT_FIELDS,
    surname: 'Pop',
    birthDate: '2000-10-20',
    issuingCountry: 'ROU',
    documentNumber: 'XT573914',
    birthPlace: null,
    taxCode: null,
    issueDate: null,
  };

  it.each<[string, MrzFormat, Partial<DocumentFields>]>([
    ['a TD2 zone', 'TD2', {}],
    ['a French TD2 zone', 'TD2', { issuingCountry: 'FRA' }],
    ['a number of twelve characters', 'TD1', { documentNumber: '731904482615' }],
    ['the German code and no sex', 'TD1', { issuingCountry: 'DEU', nationality: 'DEU', sex: 'X' }],
    ['a document without expiry', 'TD1', { expiryDate: NO_EXPIRY_DATE }],
    ['equal two-digit years of birth and expiry', 'TD3', { birthDate: '1933-02-11' }],
    ['a single name', 'TD3', { surname: 'Deepak', givenNames: '' }],
  ])('reads %s', (_, format, overrides) => {
    const fields = { ...MRZ_FIELDS, ...overrides };

    const reading = readPhotos(buildMrzLines(buildMrzRows(format, fields)));

    expect(reading).toMatchObject({ fields, ...UNFLAGGED });
  });

  describe.each(['TD1', 'TD3'] as const)('in format %s', format => {
    it.each([
      ['fillers read as letters and symbols', /<{9}/g, '<<<K«S(c<'],
      ['dropped fillers', /<{8}/g, '<<'],
      ['zeros read as O', /0/g, 'O'],
      ['the letter O read as zero', /O/g, '0'],
      ['inserted spaces', /.{7}/g, '$& '],
    ])('undoes %s', (_, pattern, replacement) => {
      const rows = buildMrzRows(format, MRZ_FIELDS).map(row => row.replace(pattern, replacement));

      expect(readPhotos(buildMrzLines(rows))).toMatchObject({ fields: MRZ_FIELDS, ...UNFLAGGED });
    });
  });
});
