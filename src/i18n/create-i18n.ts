import { createInstance, type i18n } from 'i18next';
import type { Language } from '../domain/languages';
import en from './locales/en.json';
import it from './locales/it.json';

type Resource = { translation: typeof en };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: Resource;
  }
}

const resources: Record<Language, Resource> = { en: { translation: en }, it: { translation: it } };

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    resources,
    lng: language,
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
