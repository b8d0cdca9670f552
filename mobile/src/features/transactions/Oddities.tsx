import type { Transaction } from '@qris/core/api/transactions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';

/** Explains whatever is odd about a payment. */
export function Oddities({ transaction }: { transaction: Transaction }): ReactElement[] {
  const { t } = useTranslation();
  return transaction.oddities.map((oddity) => (
    <Banner key={oddity} tone="waiting" message={t(`transactions.oddityExplained.${oddity}`)} />
  ));
}
