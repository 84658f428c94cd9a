import { resolveLanguage } from '../../src/domain/languages';

describe('resolveLanguage', () => {
  it('prefers an explicit language to the system languages', () => {
    expect(resolveLanguage('it', ['en'])).toBe('it');
  });

  it('returns the first supported system language', () => {
    expect(resolveLanguage('system', ['de', 'it', 'en'])).toBe('it');
  });

  it('falls back to English', () => {
    expect(resolveLanguage('system', ['de'])).toBe('en');
  });
});
