import { formatRupiah } from '@qris/core/rules/rupiah';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../api/useIsOffline';
import type { Cart } from '../../store/cartsSlice';
import { Banner } from '../../ui/Banner';
import { amountsOf, keptPayments } from '../qr/receivedFor';
import { useQrOrder } from '../qr/useQrOrder';
import { useStickerSale } from './useStickerSale';

/** A cart that was given back may yet be paid through one of its old codes. This warns before it is charged again. */
export function EarlierPayments({ cart }: { cart: Cart }): ReactElement {
  return (
    <>
      {cart.codes.map(({ orderId }) => (
        <EarlierPayment key={orderId} orderId={orderId} />
      ))}
      <AttachedPayment cart={cart} />
    </>
  );
}

function AttachedPayment({ cart }: { cart: Cart }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { paidSale, mayBePaid } = useStickerSale(cart);
  const attachedPayment = paidSale?.transaction;
  if (!attachedPayment) return mayBePaid ? <Banner tone="waiting" message={t('pos.sticker.mayBeAttached')} /> : null;

  const view = { label: t('pos.viewPayment'), onPress: () => navigation.navigate('StickerPayment', { cart }) };
  return (
    <Banner
      tone="paid"
      message={t('pos.sticker.attached', { amount: formatRupiah(attachedPayment.gross) })}
      action={view}
    />
  );
}

function EarlierPayment({ orderId }: { orderId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const order = useQrOrder(orderId).data;
  const isOffline = useIsOffline();

  if (order === undefined || keptPayments(order).length === 0) {
    return isOffline && !order?.confirmedUnpaid ? <Banner tone="waiting" message={t('pos.mayBePaid')} /> : null;
  }
  if (order.status !== 'paid') return <Banner tone="waiting" message={t('pos.partlyPaid', amountsOf(order))} />;
  return (
    <Banner
      tone="paid"
      message={t('pos.alreadyPaid', amountsOf(order))}
      action={{ label: t('pos.viewPayment'), onPress: () => navigation.navigate('SaleQr', { orderId }) }}
    />
  );
}
