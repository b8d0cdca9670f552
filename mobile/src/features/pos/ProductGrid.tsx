import type { Product } from '@qris/core/api/products';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTextScale } from '../../ui/textScale';
import { space } from '../../ui/theme';
import { ProductTile } from './ProductTile';

const MIN_TILE_WIDTH = 150;

export function ProductGrid({ products, whenEmpty }: { products: Product[]; whenEmpty: ReactElement }): ReactElement {
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  return (
    <FlashList
      data={products}
      numColumns={Math.max(1, Math.floor(width / (MIN_TILE_WIDTH * textScale)))}
      keyExtractor={(product) => product.id}
      renderItem={({ item }) => <ProductTile product={item} />}
      ListEmptyComponent={whenEmpty}
      // Otherwise clearing a search would leave the grid scrolled to the last match.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.grid}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.margin - space.xs, paddingBottom: space.sm },
});
