import { formatTextCell, serializeCsv } from '../../src/domain/csv';

describe('serializeCsv', () => {
  it('writes a byte order mark directly before the first cell', () => {
    expect(serializeCsv([['Cognome']])).toBe('\uFEFFCognome');
  });

  it('separates cells with semicolons', () => {
    expect(serializeCsv([['a', '', 'b,c']]).slice(1)).toBe('a;;b,c');
  });

  it('separates rows with CRLF', () => {
    expect(serializeCsv([['a'], ['b']]).slice(1)).toBe('a\r\nb');
  });

  it.each([
    ['a semicolon', 'a;b', '"a;b"'],
    ['a double quote', 'Anna "Nina"', '"Anna ""Nina"""'],
    ['a line break', 'a\nb', '"a\nb"'],
  ])('quotes a cell with %s', (_, cell, expectedField) => {
    expect(serializeCsv([[cell]]).slice(1)).toBe(expectedField);
  });
});

describe('formatTextCell', () => {
  it.each(['', 'D’Angelo', "D'Amico", 'Niccolò', 'Veronesi', 'Anne-Marie', 'CA48213KD'])(
    'leaves %j unchanged',
    text => {
      expect(formatTextCell(text)).toBe(text);
    },
  );

  it.each(['=1+1', '+39', '-1', '@SUM(A1)', '\t=1', '\r=1', '="007"'])(
    'escapes the formula prefix of %j',
    text => {
      expect(formatTextCell(text)).toBe(`'${text}`);
    },
  );

  it.each(['00123456', '12E34', '1E+5', '12-03', '12AM', 'DEC-12', 'Vero', 'True'])(
    'writes %s as a string constant',
    text => {
      expect(formatTextCell(text)).toBe(`="${text}"`);
    },
  );

  it('doubles a quote that would end the string constant', () => {
    expect(formatTextCell('1"&A1&"')).toBe('="1""&A1&"""');
  });
});
