import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckField } from '../../ui/CheckField';
import { FormField } from '../../ui/FormField';

/** `masked` is the number already stored, if there is one. */
export function TaxIdField({ masked }: { masked: string | null | undefined }): ReactElement {
  const { t } = useTranslation();
  const hint = masked ? t('profile.keptIfEmpty', { masked }) : undefined;
  return (
    <>
      <FormField name="taxId" label={t('profile.taxId')} hint={hint} inputMode="numeric" autoComplete="off" />
      {hint !== undefined && <CheckField name="removeTaxId" label={t('profile.removeTaxId')} />}
    </>
  );
}
