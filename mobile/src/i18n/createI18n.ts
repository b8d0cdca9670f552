import type { Language } from '@qris/core/rules/language';
import { createInstance, type i18n } from 'i18next';
import * as texts from './text';

type Texts = typeof texts;

declare module 'i18next' {
  // Makes a misspelt key, such as t('common.ofline'), fail to compile.
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof Texts]: Texts[Feature]['en'] } };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: textsIn('en') }, id: { translation: textsIn('id') } },
    initAsync: false,
    // Native text is never read as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** The language for a locale such as `id-ID`. Older Androids call Indonesian `in`. */
export function languageOf(locale: string): Language {
  return /^(id|in)([-_]|$)/i.test(locale) ? 'id' : 'en';
}

function textsIn(language: Language): Record<string, object> {
  return Object.fromEntries(Object.entries(texts).map(([feature, text]) => [feature, text[language]]));
}
