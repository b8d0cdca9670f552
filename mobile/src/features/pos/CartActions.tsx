import { subtotalOf } from '@qris/core/rules/cart';
import { formatRupiah } from '@qris/core/rules/rupiah';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cartClosed, cartParked, discountSet, type Cart } from '../../store/cartsSlice';
import { useAppDispatch } from '../../store/store';
import { Button, type Action } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { space } from '../../ui/theme';
import { NumberSheet } from './NumberSheet';

export function CartActions({ cart }: { cart: Cart }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<'discount' | 'clear' | null>(null);
  const subtotal = subtotalOf(cart.items);

  return (
    <View style={styles.actions}>
      <CartAction
        label={cart.discount > 0 ? `${t('pos.discount')} ${formatRupiah(cart.discount)}` : t('pos.discount')}
        onPress={() => setOpenSheet('discount')}
      />
      <CartAction label={t('pos.park')} onPress={() => dispatch(cartParked())} />
      <CartAction label={t('pos.clear')} onPress={() => setOpenSheet('clear')} />
      {openSheet === 'discount' && (
        <NumberSheet
          title={t('pos.discount')}
          format={formatRupiah}
          most={subtotal}
          tooLargeMessage={t('pos.discountTooLarge', { subtotal: formatRupiah(subtotal) })}
          confirmLabel={t('pos.applyDiscount')}
          zeroLabel={t('pos.noDiscount')}
          onConfirm={(discount) => dispatch(discountSet(discount))}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <ConfirmSheet
        visible={openSheet === 'clear'}
        title={t('pos.clearQuestion')}
        message={t('pos.clearDetail')}
        confirmLabel={t('pos.clearConfirm')}
        cancelLabel={t('common.cancel')}
        onConfirm={() => dispatch(cartClosed(cart.id))}
        onCancel={() => setOpenSheet(null)}
      />
    </View>
  );
}

/** The three share one line, even with large text, to leave the cart its room. */
function CartAction(action: Action): ReactElement {
  return <Button variant="plain" maxTextScale={1.5} {...action} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginHorizontal: -space.md },
});
