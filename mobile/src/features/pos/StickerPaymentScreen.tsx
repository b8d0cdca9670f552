import { listAttachablePaymentsRoute } from '@qris/core/api/paymentChecks';
import type { Sale } from '@qris/core/api/sales';
import type { Transaction } from '@qris/core/api/transactions';
import { totalOf } from '@qris/core/rules/cart';
import { referenceOf } from '@qris/core/rules/reference';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LastUpdated } from '../../api/LastUpdated';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { useAttempt } from '../../api/useAttempt';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useDevice } from '../../device/DeviceContext';
import type { StackParams } from '../../navigation/routes';
import { stickerPaid } from '../../store/cartsSlice';
import { useAppDispatch } from '../../store/store';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { PaymentRow } from '../paymentCheck/PaymentRow';
import { useOpenReceipt } from '../receipt/useOpenReceipt';
import { useStickerSale } from './useStickerSale';

export function StickerPaymentScreen({
  navigation,
  route,
}: NativeStackScreenProps<StackParams, 'StickerPayment'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { newId } = useDevice();
  const openReceipt = useOpenReceipt();
  const { cart } = route.params;
  const total = totalOf(cart);
  const payments = useRouteQuery(listAttachablePaymentsRoute, { query: { amount: total } });
  const { attach, paidSale } = useStickerSale(cart);
  const [chosen, setChosen] = useState<Transaction | null>(null);

  const closeSale = useEffectEvent(({ items, discount, transaction }: Sale) => {
    dispatch(stickerPaid({ cartId: cart.id, paid: { items, discount }, newCartId: newId() }));
    navigation.popToTop();
    if (transaction) openReceipt(transaction, { closesSale: true });
  });
  useEffect(() => {
    if (paidSale) closeSale(paidSale);
  }, [paidSale]);

  // A saved list is from an earlier customer with the same total, and its payments may be hours old.
  if (payments.data === undefined || !payments.isFetchedAfterMount) return <UnloadedScreen query={payments} />;

  const checkPayment = { label: t('paymentCheck.title'), onPress: () => navigation.navigate('PaymentCheck') };
  return (
    <Screen>
      <LastUpdated query={payments} />
      <Text>{t('pos.sticker.choose', { total: formatRupiah(total) })}</Text>
      <View>
        {payments.data.items.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} onPress={() => setChosen(payment)} />
        ))}
      </View>
      {payments.data.items.length === 0 && (
        <EmptyState
          icon={Hourglass}
          title={t('pos.sticker.none')}
          message={t('pos.sticker.noneDetail')}
          action={checkPayment}
        />
      )}
      {chosen && <ConfirmAttaching payment={chosen} total={total} attach={attach} onCancel={() => setChosen(null)} />}
    </Screen>
  );
}

type ConfirmProps = {
  payment: Transaction;
  total: number;
  attach: (payment: Transaction) => Promise<void>;
  onCancel: () => void;
};

function ConfirmAttaching({ payment, total, attach, onCancel }: ConfirmProps): ReactElement {
  const { t } = useTranslation();
  const { attempt, failure } = useAttempt();
  const sentences = [
    t('pos.sticker.compare', { amount: formatRupiah(payment.gross), reference: referenceOf(payment) }),
    payment.gross > total && t('pos.sticker.tooMuch', { excess: formatRupiah(payment.gross - total) }),
  ];

  return (
    <ConfirmSheet
      visible
      title={t('pos.sticker.question')}
      message={sentences.filter(Boolean).join(' ')}
      failure={failure}
      confirmLabel={t('pos.sticker.confirm')}
      cancelLabel={t('common.cancel')}
      onConfirm={() => attempt(() => attach(payment))}
      onCancel={onCancel}
    />
  );
}
