import { likelyTenders, totalOf } from '@qris/core/rules/cart';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMerchant } from '../../api/useMerchant';
import type { StackParams } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Figure } from '../../ui/Figure';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { cartText } from './cartText';
import { EarlierPayments } from './EarlierPayments';
import { useCashSale } from './useCashSale';
import { useQrisSale } from './useQrisSale';

/** The choice of QRIS or cash. A usual amount of cash takes one tap. */
export function ChargeScreen({ navigation, route }: NativeStackScreenProps<StackParams, 'Charge'>): ReactElement {
  const { t } = useTranslation();
  const { cart } = route.params;
  const cash = useCashSale(cart);
  const qris = useQrisSale(cart);
  const total = totalOf(cart);
  const takesQris = useMerchant().data?.status === 'active' && total > 0;
  const failure = cash.failure ?? (qris.failure && `${qris.failure}\n${t('pos.cashStillWorks')}`);

  return (
    <Screen
      footer={
        takesQris && (
          <ButtonRow>
            <Button
              tall
              variant="secondary"
              label={t('pos.sticker.title')}
              onPress={() => navigation.navigate('StickerPayment', { cart })}
            />
            <Button icon={QrCode} label={t('pos.qris')} onPress={qris.showCode} />
          </ButtonRow>
        )
      }
    >
      <EarlierPayments cart={cart} />
      <Figure label={t('pos.total')} value={total}>
        <Text color="muted" centered numberOfLines={5}>
          {cartText(t, cart.items)}
        </Text>
      </Figure>
      {failure !== null && <Banner tone="failed" message={failure} />}
      <Section title={t('pos.cash')}>
        <ButtonRow>
          <Button tall variant="secondary" label={t('pos.exact')} onPress={() => cash.record(total)} />
          {likelyTenders(total).map((tendered) => (
            <Button
              key={tendered}
              tall
              variant="secondary"
              label={formatRupiah(tendered)}
              onPress={() => cash.record(tendered)}
            />
          ))}
          <Button
            tall
            variant="secondary"
            label={t('pos.otherAmount')}
            onPress={() => navigation.navigate('Cash', { cart })}
          />
        </ButtonRow>
      </Section>
    </Screen>
  );
}
