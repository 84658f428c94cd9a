import { findDates } from '../../../../src/domain/document-parser/print/find-dates';

const listDates = (text: string) => findDates(text).map(match => match.date);

describe('findDates', () => {
  it.each([
    '05.07.2021',
    '05/07/2021',
    '05 07 2021',
    '05072021',
    'O5.o7.2O2l',
    '05 LUG/JUL 2021',
    '05LUGIJUL2021',
    '05 JUL 2021',
    '05 JUL / JUIL 2021',
    'ROVIGO (RO) 05.07.2021',
  ])('reads %s', text => {
    expect(listDates(text)).toEqual(['2021-07-05']);
  });

  it('reads two dates on one row', () => {
    expect(listDates('09.06.2023 14.03.2033')).toEqual(['2023-06-09', '2033-03-14']);
  });

  it.each(['31.02.2021', '05 XYZ 2021', '0507202150012', '407215'])('ignores %s', text => {
    expect(listDates(text)).toEqual([]);
  });
});
