import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { useMember } from '../../session/useMember';
import { IconButton } from '../../ui/IconButton';
import { SearchField } from '../../ui/SearchField';
import { space } from '../../ui/theme';
import { NoMatches } from '../products/NoMatches';
import { NoProducts } from '../products/NoProducts';
import { useProducts } from '../products/useProducts';
import { useProductSearch } from '../products/useProductSearch';
import { UnsyncedCount } from '../saleQueue/UnsyncedCount';
import { ParkedCarts } from './ParkedCarts';
import { ProductGrid } from './ProductGrid';
import { TypedLineButton } from './TypedLineButton';

export function ProductPicker(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMember();
  const { products, query } = useProducts();
  const { search, setSearch, matches } = useProductSearch(products);

  return (
    <>
      <View style={styles.tools}>
        <View style={styles.search}>
          <SearchField
            label={t('products.search')}
            placeholder={t('common.search')}
            value={search}
            onChangeText={setSearch}
          />
        </View>
        <UnsyncedCount />
        <TypedLineButton />
        {role === 'owner' && (
          <IconButton icon={Package} label={t('products.title')} onPress={() => navigation.navigate('Products')} />
        )}
      </View>
      <ParkedCarts />
      {products === undefined ? (
        <UnloadedScreen query={query} />
      ) : (
        <ProductGrid products={matches} whenEmpty={products.length === 0 ? <NoProducts /> : <NoMatches />} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.margin },
  search: { flex: 1, marginRight: space.xs },
});
