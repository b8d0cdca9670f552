import type { TopupProduct } from '@qris/core/api/topups';
import type { TopupCategory } from '@qris/core/rules/customerNumber';
import { mobileOperatorsOf, type MobileOperator } from '@qris/core/rules/mobileOperators';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../ui/ChipRow';
import { EmptyState } from '../../ui/EmptyState';
import { ProductList } from './ProductList';

/** Enough to hold a prefix however the number is begun, as in `+62 0812`. */
const PREFIX_DIGITS = 6;

type Props = { category: TopupCategory; typed: string; onChoose: (product: TopupProduct) => void };

/** Names the number's operator and lists its products. Where two share a prefix, the merchant picks one. */
export function PhoneProducts({ category, typed, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const [picked, setPicked] = useState<MobileOperator>();
  const operators = mobileOperatorsOf(typed);
  const brand = operators.find((operator) => operator === picked) ?? operators[0];

  if (brand === undefined) {
    const hasPrefix = typed.replace(/\D/g, '').length >= PREFIX_DIGITS;
    if (hasPrefix) return <EmptyState icon={Smartphone} title={t('buyTopup.unknownOperator')} />;
    return <EmptyState icon={Smartphone} title={t('buyTopup.typeNumber')} message={t('buyTopup.typeNumberDetail')} />;
  }
  return (
    <>
      <ChipRow choices={operators.map((value) => ({ value, label: value }))} value={brand} onChange={setPicked} />
      <ProductList key={`${category} ${brand}`} category={category} brand={brand} onChoose={onChoose} />
    </>
  );
}
