import { categories } from '@qris/core/rules/categories';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { ChoiceField } from '../../ui/ChoiceField';
import { FormField } from '../../ui/FormField';

export function BusinessFields({ nameHint }: { nameHint?: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const choices = categories.map(({ code, name }) => ({ value: code, label: name[language] }));

  return (
    <>
      <FormField
        name="businessName"
        label={t('profile.businessName')}
        hint={nameHint}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChoiceField name="category" label={t('profile.category')} choices={choices} />
      <FormField name="city" label={t('profile.city')} autoCapitalize="words" />
      <FormField name="postalCode" label={t('profile.postalCode')} inputMode="numeric" autoComplete="postal-code" />
    </>
  );
}
