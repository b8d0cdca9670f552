import type { Product } from '@qris/core/api/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import type { Cart } from '../../store/cartsSlice';
import { useAppSelector } from '../../store/store';
import { Amount } from '../../ui/Amount';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { useAddItem } from './useAddItem';

export function ProductTile({ product: { id, name, price } }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const addItem = useAddItem();
  const quantity = useAppSelector((state) => quantityIn(state.carts.current, id));
  const ground = quantity > 0 ? colors.brandWash : colors.wash;

  function add(): void {
    Keyboard.dismiss();
    addItem({ productId: id, name, price });
  }

  return (
    <Pressable
      role="button"
      onPress={add}
      style={({ pressed }) => [styles.tile, { backgroundColor: pressed ? colors.line : ground }]}
    >
      <Text numberOfLines={3}>{name}</Text>
      <View style={styles.figures}>
        <Amount size="row" value={price} />
        {quantity > 0 && (
          <View style={[styles.quantity, { backgroundColor: colors.brand }]}>
            <Text variant="label" color="onBrand" centered aria-label={t('pos.inCart', { quantity })}>
              {quantity}
            </Text>
          </View>
        )}
      </View>
    </Pressable>
  );
}

/** A product has two lines if its price changed between two taps. */
function quantityIn(cart: Cart | null, productId: string): number {
  const lines = cart?.items.filter((line) => line.productId === productId) ?? [];
  return lines.reduce((sum, line) => sum + line.qty, 0);
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.xs,
    margin: space.xs,
    padding: space.md,
    borderRadius: radius.box,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  quantity: { minWidth: space.xl, paddingHorizontal: 6, borderRadius: radius.full },
});
