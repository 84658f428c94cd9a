import { addDays, NO_EXPIRY_DATE } from '../../src/domain/dates';
import { planExpiryWarnings } from '../../src/domain/expiry-warnings';

const TODAY = '2027-01-10';

function listWarningDates(expiryDates: string[], warnDays = 30) {
  return planExpiryWarnings(expiryDates, warnDays, TODAY).map(({ date }) => date);
}

describe('planExpiryWarnings', () => {
  it('warns on the first expiring day and on the first expired day', () => {
    expect(planExpiryWarnings(['2027-03-03'], 30, TODAY)).toMatchObject([
      { date: '2027-02-01', expiringCount: 1, expiredCount: 0 },
      { date: '2027-03-04', expiringCount: 0, expiredCount: 1 },
    ]);
  });

  it('moves the expiring warning with warnDays', () => {
    expect(listWarningDates(['2027-03-03'], 7)).toEqual(['2027-02-24', '2027-03-04']);
  });

  it('merges the documents of one date into one warning', () => {
    const [warning] = planExpiryWarnings(['2027-03-03', '2027-01-31', '2027-03-03'], 30, TODAY);

    expect(warning).toMatchObject({ date: '2027-02-01', expiringCount: 2, expiredCount: 1 });
  });

  it.each([
    ['the day before daylight saving time starts', '2027-03-26', '2027-03-27T09:00:00+01:00'],
    ['the day daylight saving time starts', '2027-03-27', '2027-03-28T09:00:00+02:00'],
    ['the day before daylight saving time ends', '2027-10-29', '2027-10-30T09:00:00+02:00'],
    ['the day daylight saving time ends', '2027-10-30', '2027-10-31T09:00:00+01:00'],
  ])('fires at 09:00 local time on %s', (_, expiryDate, expectedInstant) => {
    const [, expiredWarning] = planExpiryWarnings([expiryDate], 30, TODAY);

    expect(expiredWarning.timestamp).toBe(Date.parse(expectedInstant));
  });

  it('includes today', () => {
    expect(listWarningDates(['2027-01-09'])).toEqual([TODAY]);
  });

  it('omits yesterday', () => {
    expect(listWarningDates(['2027-01-08'])).toEqual([]);
  });

  it('plans only the expired warning of a document that is already expiring', () => {
    expect(listWarningDates(['2027-01-20'])).toEqual(['2027-01-21']);
  });

  it('plans nothing for a document without expiry', () => {
    expect(listWarningDates([NO_EXPIRY_DATE])).toEqual([]);
  });

  it('plans no warning beyond the year 9999', () => {
    expect(listWarningDates(['9999-12-31'])).toEqual(['9999-12-01']);
  });

  it('keeps the earliest 25 dates', () => {
    const expiryDates = Array.from({ length: 40 }, (_, index) => addDays('2027-07-10', -index));

    const dates = listWarningDates(expiryDates);

    expect(dates).toHaveLength(25);
    expect([dates[0], dates[24]]).toEqual(['2027-05-02', '2027-05-26']);
  });
});
