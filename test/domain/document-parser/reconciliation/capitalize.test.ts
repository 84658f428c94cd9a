import {
  capitalizeName,
  capitalizePlace,
} from '../../../../src/domain/document-parser/reconciliation/capitalize';

describe('capitalizeName', () => {
  it.each(["D'Angelo", 'De Luca', 'Anne-Sophie', 'Niccolò', 'Łukasz'])('restores %s', name => {
    expect(capitalizeName(name.toUpperCase())).toBe(name);
  });
});

describe('capitalizePlace', () => {
  it.each(["Reggio nell'Emilia (RE)", 'San Donà di Piave (VE)', "L'Aquila (AQ)", 'Tirana (ALB)'])(
    'restores %s',
    place => {
      expect(capitalizePlace(place.toUpperCase())).toBe(place);
    },
  );
});
