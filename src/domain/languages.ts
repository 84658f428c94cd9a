export const LANGUAGES = ['it', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = Language | 'system';

function isSupportedLanguage(code: string): code is Language {
  return LANGUAGES.some(language => language === code);
}

export function resolveLanguage(preference: LanguagePreference, systemCodes: string[]): Language {
  return preference === 'system' ? (systemCodes.find(isSupportedLanguage) ?? 'en') : preference;
}
