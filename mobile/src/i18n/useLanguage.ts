import { useTranslation } from 'react-i18next';
import { languageOf, type Language } from './createI18n';

export function useLanguage(): Language {
  return languageOf(useTranslation().i18n.language);
}
