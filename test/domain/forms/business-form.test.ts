import {
  buildNoticeSchema,
  businessDetailsSchema,
  isBusinessNameTyped,
  warnDaysSchema,
} from '../../../src/domain/forms/business-form';

describe('businessDetailsSchema', () => {
  it('normalizes the spaces of the name', () => {
    const values = businessDetailsSchema.validateSync({ name: ' ASD  Aurora ', type: 'gym' });

    expect(values).toEqual({ name: 'ASD Aurora', type: 'gym' });
  });

  it.each([
    ['a blank name', { name: '  ', type: 'gym' }, 'required'],
    ['a name of 101 characters', { name: 'a'.repeat(101), type: 'gym' }, 'nameTooLong'],
    ['a missing type', { name: 'Aurora' }, 'required'],
  ])('rejects %s', (_, values, errorCode) => {
    expect(() => businessDetailsSchema.validateSync(values)).toThrow(errorCode);
  });
});

describe('warnDaysSchema', () => {
  it.each(['7', '90', ' 30 '])('accepts "%s"', warnDays => {
    expect(warnDaysSchema.isValidSync({ warnDays })).toBe(true);
  });

  it.each(['', '6', '91', '7.5', '-10', '1e1'])('rejects "%s"', warnDays => {
    expect(() => warnDaysSchema.validateSync({ warnDays })).toThrow('warnDaysOutOfRange');
  });
});

describe('buildNoticeSchema', () => {
  const schema = buildNoticeSchema(['[EMAIL]']);

  it.each([
    ['50 characters', 'a'.repeat(50)],
    ['10,000 characters', 'a'.repeat(10_000)],
    ['10,000 surrogate pairs', '🔒'.repeat(10_000)],
    ['brackets that are not a placeholder', `${'a'.repeat(50)} [GDPR]`],
  ])('accepts %s', (_, text) => {
    expect(schema.isValidSync(text)).toBe(true);
  });

  it.each([
    ['49 characters between spaces', ` ${'a'.repeat(49)} `, 'noticeTooShort'],
    ['10,001 characters', 'a'.repeat(10_001), 'noticeTooLong'],
    ['an unfilled placeholder', `${'a'.repeat(50)} [EMAIL]`, 'unfilledPlaceholder'],
  ])('rejects %s', (_, text, errorCode) => {
    expect(() => schema.validateSync(text)).toThrow(errorCode);
  });
});

describe('isBusinessNameTyped', () => {
  it('ignores case, accents and the form of the apostrophe', () => {
    expect(isBusinessNameTyped("l'agora ", 'L’Agorà')).toBe(true);
  });

  it('rejects a prefix of the name', () => {
    expect(isBusinessNameTyped('Palestra', 'Palestra Aurora')).toBe(false);
  });

  it('rejects empty text for a name without letters', () => {
    expect(isBusinessNameTyped('', '***')).toBe(false);
  });
});
