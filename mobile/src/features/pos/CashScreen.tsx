import { changeFor, totalOf } from '@qris/core/rules/cart';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackParams } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { Figure } from '../../ui/Figure';
import { Keypad } from '../../ui/Keypad';
import { Screen } from '../../ui/Screen';
import { EarlierPayments } from './EarlierPayments';
import { useCashSale } from './useCashSale';

export function CashScreen({ route }: NativeStackScreenProps<StackParams, 'Cash'>): ReactElement {
  const { t } = useTranslation();
  const { cart } = route.params;
  const { record, failure } = useCashSale(cart);
  const [tendered, setTendered] = useState(0);
  const change = changeFor(totalOf(cart), tendered);

  return (
    <Screen footer={<Button label={t('pos.recordSale')} disabled={change < 0} onPress={() => record(tendered)} />}>
      <Fact label={t('pos.total')} value={formatRupiah(totalOf(cart))} />
      <EarlierPayments cart={cart} />
      {failure !== null && <Banner tone="failed" message={failure} />}
      {change < 0 ? (
        <Figure label={t('pos.short')} value={-change} color="waiting" />
      ) : (
        <Figure label={t('pos.change')} value={change} color="paid" />
      )}
      <Figure label={t('pos.tendered')} value={tendered} size="amount" />
      <Keypad value={tendered} onChange={setTendered} />
    </Screen>
  );
}
