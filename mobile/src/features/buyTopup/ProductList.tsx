import { listTopupProductsRoute, type TopupProduct } from '@qris/core/api/topups';
import type { TopupCategory } from '@qris/core/rules/customerNumber';
import { formatRupiah } from '@qris/core/rules/rupiah';
import { FlashList } from '@shopify/flash-list';
import PackageOpen from 'lucide-react-native/icons/package-open';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LastUpdated } from '../../api/LastUpdated';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { useRouteQuery } from '../../api/useRouteQuery';
import { Amount } from '../../ui/Amount';
import { Badge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { LinkRow } from '../../ui/LinkRow';
import { ListRow } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';
import { space } from '../../ui/theme';
import { useSearch } from '../../ui/useSearch';

/** A longer list, such as that of the regional water companies, gets a search field. */
const LONGEST_WITHOUT_SEARCH = 20;

type Props = { category: TopupCategory; brand?: string; onChoose: (product: TopupProduct) => void };

export function ProductList({ category, brand, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const products = useRouteQuery(listTopupProductsRoute, { query: { category, brand } });
  const { search, setSearch, matches } = useSearch(products.data?.items, nameOf);
  if (products.data === undefined) return <UnloadedScreen query={products} />;

  return (
    <FlashList
      data={matches}
      keyExtractor={(product) => product.code}
      renderItem={({ item }) => (
        <View style={styles.margins}>
          <ProductRow product={item} onPress={() => onChoose(item)} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.margins}>
          <LastUpdated query={products} />
          {products.data.items.length > LONGEST_WITHOUT_SEARCH && (
            <SearchField label={t('common.search')} value={search} onChangeText={setSearch} />
          )}
        </View>
      }
      ListEmptyComponent={<EmptyState icon={PackageOpen} title={t('buyTopup.noProducts')} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

function nameOf(product: TopupProduct): string {
  return product.name;
}

function ProductRow({ product, onPress }: { product: TopupProduct; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { name, cost, suggested, available } = product;

  if (!available) return <ListRow title={name} trailing={<Badge tone="neutral" label={t('buyTopup.unavailable')} />} />;
  if (cost === null || suggested === null) return <LinkRow icon={ReceiptText} title={name} onPress={onPress} />;
  return (
    <ListRow
      title={name}
      subtitle={t('buyTopup.costOf', { cost: formatRupiah(cost) })}
      trailing={<Amount size="row" value={suggested} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  margins: { gap: space.sm, paddingHorizontal: space.margin },
});
