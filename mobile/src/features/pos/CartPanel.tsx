import { MAX_LINES, totalOf } from '@qris/core/rules/cart';
import { formatRupiah } from '@qris/core/rules/rupiah';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../store/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { Text } from '../../ui/Text';
import { useIsKeyboardOpen } from '../../ui/useIsKeyboardOpen';
import { CartActions } from './CartActions';
import { CartLines } from './CartLines';
import { EarlierPayments } from './EarlierPayments';

export function CartPanel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cart = useAppSelector((state) => state.carts.current);
  // The keyboard and the whole cart together would leave no room for what is being searched for.
  const isFolded = useIsKeyboardOpen();

  if (cart === null) {
    return (
      <Text color="muted" centered>
        {t('pos.emptyCart')}
      </Text>
    );
  }

  return (
    <View>
      {!isFolded && (
        <>
          <EarlierPayments cart={cart} />
          {cart.items.length >= MAX_LINES && (
            <Banner tone="waiting" message={t('pos.cartFull', { lines: MAX_LINES })} />
          )}
          <CartLines lines={cart.items} />
          {cart.discount > 0 && <Fact label={t('pos.discount')} value={formatRupiah(-cart.discount)} />}
          <CartActions cart={cart} />
        </>
      )}
      <Button
        label={t('pos.charge', { total: formatRupiah(totalOf(cart)) })}
        onPress={() => navigation.navigate('Charge', { cart })}
      />
    </View>
  );
}
