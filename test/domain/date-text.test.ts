import {
  formatDate,
  formatInstantDate,
  formatTime,
  maskDateText,
  parseDateText,
} from '../../src/domain/date-text';

function typeKeys(keys: string) {
  return [...keys].reduce((text, key) => maskDateText(text + key), '');
}

it('formatDate puts the day first', () => {
  expect(formatDate('1992-03-04')).toBe('04/03/1992');
});

it('formatInstantDate uses the local calendar date', () => {
  expect(formatInstantDate('2027-01-09T23:30:00Z')).toBe('10/01/2027');
});

it('formatTime uses the local 24-hour clock', () => {
  expect(formatTime(Date.parse('2027-01-09T16:05:00Z'))).toBe('17:05');
});

describe('maskDateText', () => {
  it.each([
    ['14', '14'],
    ['140', '14/0'],
    ['14031', '14/03/1'],
    ['14031992', '14/03/1992'],
    ['14/03/1992', '14/03/1992'],
    ['14.03.1992', '14/03/1992'],
    ['4-3-1992', '4/3/1992'],
    ['4/031992', '4/03/1992'],
    ['14//03//1992', '14/03/1992'],
    ['/14', '14'],
  ])('turns the keystrokes %s into %s', (keys, expectedText) => {
    expect(typeKeys(keys)).toBe(expectedText);
  });

  it.each(['14031992', ' 14 / 03 / 1992', '14.03.1992', '1992-03-14'])(
    'reformats the pasted text "%s"',
    text => {
      expect(maskDateText(text)).toBe('14/03/1992');
    },
  );

  it.each(['14/03/', '14/03', '14/', '14', ''])('keeps "%s" after a backspace at the end', text => {
    expect(maskDateText(text)).toBe(text);
  });

  it.each(['1/03/1992', '/03/1992', '14/0/1992', '14//1992', '//1992', '214/03/1992', '/03'])(
    'moves no digit of %s while the day or the month is being replaced',
    text => {
      expect(maskDateText(text)).toBe(text);
    },
  );

  it.each(['1403/1992', '14/031992'])('restores the slash deleted from %s', text => {
    expect(maskDateText(text)).toBe('14/03/1992');
  });
});

describe('parseDateText', () => {
  it.each(['04/03/1992', '4/3/1992', '04031992', '04/03/1992 ', '1992-03-04'])(
    'reads "%s" as 4 March',
    text => {
      expect(parseDateText(text)).toBe('1992-03-04');
    },
  );

  it.each(['', '14/03', '14/03/92', '14/03/19922', '31/02/1992', '03/14/1992', '14//1992', 'ieri'])(
    'returns null for "%s"',
    text => {
      expect(parseDateText(text)).toBeNull();
    },
  );
});
