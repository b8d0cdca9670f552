import { formatRupiah, parseRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMerchant } from '../../api/useMerchant';
import { Banner } from '../../ui/Banner';
import { Digits } from '../../ui/Digits';
import { Fact } from '../../ui/Fact';
import { Text } from '../../ui/Text';
import { numberText } from './numberText';
import type { Quote } from './quote';

/** What to read back to the customer. The number is the largest thing, since a wrong one can't be undone. */
export function Recipient({ quote: { product, customerNumber, meter, bill } }: { quote: Quote }): ReactElement {
  const { t } = useTranslation();
  const holder = meter ?? bill;
  return (
    <View>
      <Text variant="heading">{product.name}</Text>
      <Digits text={numberText(product.category, customerNumber)} variant="amount" />
      {holder && <Fact label={t('buyTopup.customerName')} value={holder.customerName} />}
      {meter?.tariff ? <Fact label={t('buyTopup.tariff')} value={meter.tariff} /> : null}
      {bill?.period ? <Fact label={t('buyTopup.period')} value={bill.period} /> : null}
      {bill && <Fact label={t('buyTopup.billAmount')} value={formatRupiah(bill.amount)} />}
    </View>
  );
}

export function Margin({ cost, typedPrice }: { cost: number; typedPrice: string }): ReactElement {
  const { t } = useTranslation();
  const balance = useMerchant().data?.balance;
  const price = parseRupiah(typedPrice);
  const profit = price.ok ? price.amount - cost : null;

  return (
    <>
      {profit !== null && profit < 0 && (
        <Banner tone="waiting" message={t('buyTopup.loss', { loss: formatRupiah(-profit) })} />
      )}
      <View>
        <Fact label={t('buyTopup.cost')} value={formatRupiah(cost)} />
        {profit !== null && <Fact label={t('buyTopup.profit')} value={formatRupiah(profit)} />}
        {balance !== undefined && balance >= cost && (
          <Fact label={t('buyTopup.balance')} value={formatRupiah(balance - cost)} />
        )}
      </View>
      {balance !== undefined && balance < cost && (
        <Banner tone="waiting" message={t('pin.balanceShort', { shortfall: formatRupiah(cost - balance) })} />
      )}
    </>
  );
}
