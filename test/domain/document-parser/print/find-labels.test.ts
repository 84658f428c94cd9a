import { findLabels } from '../../../../src/domain/document-parser/print/find-labels';

const listKinds = (text: string) => findLabels(text).map(label => label.kind);

describe('findLabels', () => {
  it.each([
    ['C0GN0ME / SURNAME', 'surname'],
    ['Nazwisko/Sumame', 'surname'],
    ['NOMEINAME', 'givenNames'],
    ['LUOGOEDATA DINASCTA', 'birthPlaceAndDate'],
    ['COGNOME E NOME DEL PADRE E DELLA MADRE', 'parents'],
  ])('recognises %s as %s', (text, kind) => {
    expect(listKinds(text)).toEqual([kind]);
  });

  it('finds each label of a row that spans several columns', () => {
    expect(listKinds('SESSO STATURA CITTADINANZA')).toEqual(['sex', 'otherField', 'nationality']);
  });

  it.each(['PARENTI', 'VALDEZ', 'ESSEX', 'NOMELLINI', 'NASCIMENTO'])(
    'ignores the name %s',
    name => {
      expect(listKinds(name)).toEqual([]);
    },
  );
});
