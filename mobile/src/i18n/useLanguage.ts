import type { Language } from '@qris/core/rules/language';
import { useTranslation } from 'react-i18next';
import { languageOf } from './createI18n';

export function useLanguage(): Language {
  return languageOf(useTranslation().i18n.language);
}
