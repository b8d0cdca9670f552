import { banks, type Bank } from '@qris/core/rules/banks';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useSearch } from '../../ui/useSearch';

/** BRI, Mandiri, BNI, BCA and BSI. */
const LARGEST_BANKS = ['002', '008', '009', '014', '451'];

const banksByName = [...banks].sort((first, second) => (first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1));
const largestFirst = [
  ...banksByName.filter(({ code }) => LARGEST_BANKS.includes(code)),
  ...banksByName.filter(({ code }) => !LARGEST_BANKS.includes(code)),
];

export function ChooseBankScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { search, setSearch, matches } = useSearch(largestFirst, searchTextOf);

  return (
    <Screen scrolls={false}>
      <View style={styles.search}>
        <SearchField label={t('bankAccounts.search')} value={search} onChangeText={setSearch} />
      </View>
      <FlatList
        data={matches}
        keyExtractor={({ code }) => code}
        renderItem={({ item: { code, name } }) => (
          <ListRow
            title={name}
            trailing={<Text color="muted">{code}</Text>}
            onPress={() => navigation.navigate('AccountNumber', { bankCode: code })}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t('bankAccounts.noBankTitle')} message={t('bankAccounts.noBankMessage')} />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

/** People say "Bank BCA" as often as "BCA". */
function searchTextOf({ code, name }: Bank): string {
  return `Bank ${name} ${code}`;
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.margin, paddingVertical: space.sm },
  list: { paddingHorizontal: space.margin },
});
