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

/** These are listed first, and are also found by the full names on their passbooks. */
const LARGEST_BANKS: Record<string, string> = {
  '002': 'Bank Rakyat Indonesia',
  '008': 'Bank Mandiri',
  '009': 'Bank Negara Indonesia',
  '014': 'Bank Central Asia',
  '200': 'Bank Tabungan Negara',
  '451': 'Bank Syariah Indonesia',
};

const banksByName = [...banks].sort((first, second) => (first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1));
const largestFirst = [
  ...banksByName.filter(({ code }) => code in LARGEST_BANKS),
  ...banksByName.filter(({ code }) => !(code in LARGEST_BANKS)),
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
  return `Bank ${name} ${code} ${LARGEST_BANKS[code] ?? ''}`;
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.margin, paddingVertical: space.sm },
  list: { paddingHorizontal: space.margin },
});
