import type { QrOrder } from '@qris/core/api/qrOrders';
import type { Transaction } from '@qris/core/api/transactions';
import { formatTime } from '@qris/core/rules/jakartaTime';
import { formatRupiah } from '@qris/core/rules/rupiah';
import { useIsFocused } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { Amount } from '../../ui/Amount';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Guilloche } from '../../ui/Guilloche';
import { Icon } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space, useIsDark } from '../../ui/theme';
import { useOpenReceipt } from '../receipt/useOpenReceipt';
import { Oddities } from '../transactions/Oddities';
import { amountsOf, keptPayments } from './receivedFor';

/** Goods that were rung up after the paid code was shown. */
export type StillOwed = { amount: number; onCharge: () => void };

type Props = {
  order: QrOrder;
  /** The payment that made the order paid. */
  payment: Transaction;
  closesSale: boolean;
  stillOwed?: StillOwed;
  onDone: () => void;
};

/** Fills the screen, to be read from the other side of the counter. */
export function PaidOrder({ order, payment, closesSale, stillOwed, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const openReceipt = useOpenReceipt();
  const isFocused = useIsFocused();
  const isDark = useIsDark();
  const source = [payment.payerIssuer, formatTime(payment.createdAt, language)].filter(Boolean).join(' · ');
  const mainAction = stillOwed
    ? { label: t('pos.charge', { total: formatRupiah(stillOwed.amount) }), onPress: stillOwed.onCharge }
    : { label: closesSale ? t('pos.nextSale') : t('common.done'), onPress: onDone };

  return (
    <Screen
      ground="paid"
      edges={['top', 'bottom']}
      footer={
        <>
          <Button
            variant="secondaryOnPaid"
            label={t('receipt.title')}
            onPress={() => openReceipt(payment, { closesSale })}
          />
          <Button variant="primaryOnPaid" {...mainAction} />
        </>
      }
    >
      {isFocused && <StatusBar barStyle={isDark ? 'dark-content' : 'light-content'} />}
      <View style={styles.note}>
        <Guilloche color="paper" height={56} />
        <View accessible role="alert" aria-live="assertive" style={styles.words}>
          <Icon icon={CircleCheck} color="paper" size={96} />
          <Text variant="amount" color="paper">
            {t('qr.paid')}
          </Text>
          <Amount size="hero" color="paper" value={payment.gross} />
          {payment.note !== null && (
            <Text variant="label" color="paper" centered>
              {payment.note}
            </Text>
          )}
          <Text color="paper" centered>
            {source}
          </Text>
        </View>
        <Guilloche color="paper" height={56} />
      </View>
      {stillOwed && <Banner tone="waiting" message={t('pos.stillOwed', { amount: formatRupiah(stillOwed.amount) })} />}
      <Oddities transaction={payment} />
      {keptPayments(order).length > 1 && <Banner tone="waiting" message={t('qr.paidMoreThanOnce', amountsOf(order))} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 1, justifyContent: 'center', gap: space.xxl, marginHorizontal: -space.margin },
  words: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.margin },
});
