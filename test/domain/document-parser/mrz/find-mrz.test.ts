import { buildRows } from '../../../../src/domain/document-parser/layout/build-rows';
import { findMrz } from '../../../../src/domain/document-parser/mrz/find-mrz';
import { DEFAULT_FIELDS } from '../../../support/documents/fields';
import { buildMrzRows } from '../../../support/documents/mrz-rows';
import { buildMrzLines } from '../../../support/documents/ocr-lines';

const [NUMBER_ROW, DATE_ROW, NAME_ROW] = buildMrzRows('TD1', DEFAULT_FIELDS);

const findInRows = (texts: string[]) => findMrz(buildRows(buildMrzLines(texts)));

describe('findMrz', () => {
  it.each(['TD1', 'TD2', 'TD3'] as const)('splits a %s zone into its fields', format => {
    expect(findInRows(buildMrzRows(format, DEFAULT_FIELDS))).toMatchObject({
      format,
      issuingState: 'ITA',
      documentNumber: 'CA48213KD',
      birthDate: '920314',
      sex: 'F',
      expiryDate: '330314',
      misreadFillers: '',
    });
  });

  it.each(['CITA', 'CKITA', 'C<KITA', 'C<K<ITA', '<ITA'])('finds the state in %s', start => {
    const mrz = findInRows([NUMBER_ROW.replace('C<ITA', start), DATE_ROW, NAME_ROW]);

    expect(mrz?.issuingState).toBe('ITA');
  });

  it.each(['<<K<<<0', '<<<<0', '<<<<<<<'])('reads %s as an empty expiry date', text => {
    const mrz = findInRows([NUMBER_ROW, DATE_ROW.replace(/330314\d/, text), NAME_ROW]);

    expect(mrz).toMatchObject({
      expiryDate: '<<<<<<',
      expiryDateCheckDigit: '0',
      nationality: 'ITA',
    });
  });

  it('keeps a wrong check digit after an empty expiry date', () => {
    const mrz = findInRows([NUMBER_ROW, DATE_ROW.replace(/330314\d/, '<<<<<<1'), NAME_ROW]);

    expect(mrz?.expiryDateCheckDigit).toBe('1');
  });

  it('records the characters that were read for fillers', () => {
    const mrz = findInRows([NUMBER_ROW, DATE_ROW, 'BIANCHI<<GIULIA<<<«<<k<<<<<<<<']);

    expect(mrz?.misreadFillers).toBe('«K');
  });

  it('does not take an address for a missing first row', () => {
    expect(findInRows(['CORSO DEI TIGLI, 27 MONZA (MB)', DATE_ROW, NAME_ROW])).toBeNull();
  });

  it('does not take the damaged date row of a card for a passport', () => {
    expect(findInRows([NUMBER_ROW, DATE_ROW.slice(1), NAME_ROW])).toBeNull();
  });
});
