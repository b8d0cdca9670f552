import type { Product } from '@qris/core/api/products';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { useIsOffline } from '../../api/useIsOffline';
import { Amount } from '../../ui/Amount';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { space } from '../../ui/theme';
import { NoMatches } from './NoMatches';
import { NoProducts } from './NoProducts';
import { useProducts } from './useProducts';
import { useProductSearch } from './useProductSearch';

export function ProductsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { products, query } = useProducts();
  const { search, setSearch, matches } = useProductSearch(products);

  if (products === undefined) return <UnloadedScreen query={query} />;
  if (products.length === 0) {
    return (
      <Screen>
        <NoProducts />
      </Screen>
    );
  }

  return (
    <Screen
      scrolls={false}
      footer={<Button icon={Plus} label={t('products.add')} onPress={() => navigation.navigate('Product')} />}
    >
      <View style={styles.top}>
        <SearchField label={t('products.search')} value={search} onChangeText={setSearch} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={(product) => product.id}
        renderItem={({ item }) => <ProductRow product={item} />}
        ListHeaderComponent={isOffline ? <Banner tone="waiting" message={t('products.offline')} /> : null}
        ListEmptyComponent={NoMatches}
        // Otherwise the list holds on to its first row, and hides a product or a match that comes before it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function ProductRow({ product }: { product: Product }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={product.name}
      subtitle={product.sku ?? undefined}
      trailing={<Amount value={product.price} size="row" />}
      onPress={() => navigation.navigate('Product', { product })}
    />
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.margin, paddingVertical: space.sm },
  list: { paddingHorizontal: space.margin },
});
