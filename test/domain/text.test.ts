import { foldName, normalizeCode } from '../../src/domain/text';

describe('normalizeCode', () => {
  it('converts to upper case and removes whitespace', () => {
    expect(normalizeCode(' ca 48213\tkd\u00a0')).toBe('CA48213KD');
  });
});

describe('foldName', () => {
  it.each([
    ['Niccolò', 'niccolo'],
    ['D’Angelo', 'dangelo'],
    ['De Luca-Neri', 'delucaneri'],
    ['Łukasik', 'lukasik'],
    ['Søren Ærø', 'sorenaero'],
    ['Đorđević', 'dordevic'],
    ['Groß', 'gross'],
    ['Cœur', 'coeur'],
    ['İlkay Işık', 'ilkayisik'],
    ['Þórður', 'thordur'],
    ['Ħili', 'hili'],
    ['Шевченко 2', 'шевченко2'],
    ['王 芳', '王芳'],
  ])('folds %s to %s', (name, expected) => {
    expect(foldName(name)).toBe(expected);
  });
});
