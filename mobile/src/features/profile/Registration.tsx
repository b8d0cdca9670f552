import type { Merchant } from '@qris/core/api/merchant';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPercent } from '../../i18n/formatPercent';
import { useLanguage } from '../../i18n/useLanguage';
import { Fact } from '../../ui/Fact';
import { Section } from '../../ui/Section';

/** What was reviewed or set by the operator, and so can be read here but not edited. */
export function Registration({ merchant }: { merchant: Merchant }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { ownerName, idNumber, partnerProgram, nmid, rate, withdrawalFee } = merchant;

  return (
    <Section title={t('profile.registration')}>
      {ownerName && <Fact label={t('profile.ownerName')} value={ownerName} />}
      {idNumber && <Fact label={t('profile.idNumber')} value={idNumber} />}
      {partnerProgram && <Fact label={t('profile.partnerProgram')} value={partnerProgram} />}
      {nmid !== null && rate !== undefined && withdrawalFee !== undefined && (
        <>
          <Fact label={t('profile.nmid')} value={nmid} />
          <Fact label={t('profile.rate')} value={formatPercent(rate.basisPoints, language)} />
          {rate.freeUpTo > 0 && <Fact label={t('profile.freeUpTo')} value={formatRupiah(rate.freeUpTo)} />}
          <Fact label={t('profile.withdrawalFee')} value={formatRupiah(withdrawalFee)} />
        </>
      )}
    </Section>
  );
}
