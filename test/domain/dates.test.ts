import {
  addDays,
  buildIsoDate,
  countDaysBetween,
  countYearsBetween,
  getLocalDate,
} from '../../src/domain/dates';

describe('getLocalDate', () => {
  it.each([
    ['2027-01-09T22:59:59Z', '2027-01-09'],
    ['2027-01-09T23:00:00Z', '2027-01-10'],
    ['2027-07-09T22:00:00Z', '2027-07-10'],
    ['2027-01-09T23:59:59.123456+01:00', '2027-01-09'],
  ])('converts %s to %s in Europe/Rome', (instant, expectedDate) => {
    expect(getLocalDate(instant)).toBe(expectedDate);
  });
});

describe('buildIsoDate', () => {
  it('pads the month and the day', () => {
    expect(buildIsoDate(2027, 3, 4)).toBe('2027-03-04');
  });

  it('accepts 29 February in a leap year', () => {
    expect(buildIsoDate(2028, 2, 29)).toBe('2028-02-29');
  });

  it.each([
    [2027, 2, 29],
    [2027, 4, 31],
    [2027, 13, 1],
    [2027, 0, 1],
    [2027, 1, 0],
  ])('returns null for year %i, month %i, day %i', (year, month, day) => {
    expect(buildIsoDate(year, month, day)).toBeNull();
  });
});

describe.each([
  ['a year boundary', '2027-12-31', 1, '2028-01-01'],
  ['a leap day', '2028-02-28', 2, '2028-03-01'],
  ['the start of daylight saving time', '2027-03-27', 2, '2027-03-29'],
  ['the end of daylight saving time', '2027-10-30', 2, '2027-11-01'],
  ['a negative interval', '2027-03-01', -30, '2027-01-30'],
])('across %s', (_, startDate, dayCount, endDate) => {
  it('addDays returns the end date', () => {
    expect(addDays(startDate, dayCount)).toBe(endDate);
  });

  it('countDaysBetween returns whole days', () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});

describe('countYearsBetween', () => {
  it.each([
    ['2009-03-14', '2027-03-13', 17],
    ['2009-03-14', '2027-03-14', 18],
    ['2008-02-29', '2026-02-27', 17],
    ['2008-02-29', '2026-02-28', 18],
  ])('from %s to %s returns %i', (startDate, endDate, expectedCount) => {
    expect(countYearsBetween(startDate, endDate)).toBe(expectedCount);
  });
});
