import { MAX_LINES, totalOf } from '@qris/core/rules/cart';
import { formatRupiah } from '@qris/core/rules/rupiah';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppSelector } from '../../store/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/textScale';
import { space } from '../../ui/theme';
import { useIsKeyboardOpen } from '../../ui/useIsKeyboardOpen';
import { CartActions } from './CartActions';
import { CartLines } from './CartLines';
import { EarlierPayments } from './EarlierPayments';
import { TypedLineButton } from './TypedLineButton';

/** The panel keeps one height, empty or full, so that it never grows over a tile between two quick taps. */
const SHARE_OF_HEIGHT = 0.3;
/** Two lines and the edge of a third, above the buttons. */
const MIN_HEIGHT = 212;
const GROWTH_AT_DOUBLE_TEXT = 56;
/** Keeps the button to one line, since a second would come out of the cart's room. */
const MAX_CHARGE_SCALE = 1.7;

export function CartPanel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const usualHeight = Math.max(useWindowDimensions().height * SHARE_OF_HEIGHT, MIN_HEIGHT);
  const height = usualHeight + GROWTH_AT_DOUBLE_TEXT * Math.max(0, useTextScale() - 1);
  const cart = useAppSelector((state) => state.carts.current);
  const isKeyboardOpen = useIsKeyboardOpen();
  // With the keyboard open, the panel folds to its button to leave room for what is being searched for.
  const size = isKeyboardOpen ? null : { height };

  if (cart === null) {
    return (
      <View style={[styles.empty, size]}>
        {!isKeyboardOpen && (
          <Text color="muted" centered>
            {t('pos.emptyCart')}
          </Text>
        )}
        <TypedLineButton isLabelled />
      </View>
    );
  }

  return (
    <>
      <EarlierPayments cart={cart} />
      {cart.items.length >= MAX_LINES && <Banner tone="waiting" message={t('pos.cartFull', { lines: MAX_LINES })} />}
      <View style={size}>
        {!isKeyboardOpen && <CartLines lines={cart.items} />}
        {!isKeyboardOpen && <CartActions cart={cart} />}
        <Button
          maxTextScale={MAX_CHARGE_SCALE}
          label={t('pos.charge', { total: formatRupiah(totalOf(cart)) })}
          onPress={() => navigation.navigate('Charge', { cart })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  empty: { justifyContent: 'center', gap: space.md },
});
